<resources>
    <color name="accent">#7DB9EA</color>
</resources>
