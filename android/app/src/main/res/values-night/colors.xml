<resources>
    <color name="background">#11141D</color>
</resources>
