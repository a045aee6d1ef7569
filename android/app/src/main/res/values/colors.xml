<resources>
    <color name="accent">#2463EB</color>
    <color name="background">#FFFFFF</color>
</resources>
