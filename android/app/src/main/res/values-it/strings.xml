<resources>
    <string name="share_without_file">Couvert non accetta link o testo. Condivida il file stesso.</string>
</resources>
