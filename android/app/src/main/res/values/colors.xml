<resources>
    <color name="brand">#1C6CA9</color>
    <color name="accent">#1C6CA9</color>
    <color name="window_background">#F8F9FA</color>
    <color name="bootsplash_background">#1c6ca9</color>
</resources>
