<resources>
    <color name="bootsplash_background">#17639f</color>
    <color name="brand">#17639F</color>
    <color name="accent">@color/brand</color>
</resources>
