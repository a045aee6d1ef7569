<resources>
    <string name="share_without_file">Couvert nimmt keine Links oder Texte an. Teilen Sie die Datei selbst.</string>
</resources>
