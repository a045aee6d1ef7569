<resources>
    <string name="share_without_file">Couvert n’accepte ni liens ni texte. Partagez le fichier lui-même.</string>
</resources>
