<resources>
    <string name="app_name">Couvert</string>
</resources>
