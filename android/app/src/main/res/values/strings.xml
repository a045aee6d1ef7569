<resources>
    <string name="app_name" translatable="false">Couvert</string>
    <string name="share_without_file">Couvert takes files, not links or text. Share the file itself.</string>
</resources>
