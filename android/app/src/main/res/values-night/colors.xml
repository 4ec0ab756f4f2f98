<resources>
    <color name="accent">#7DBDF0</color>
    <color name="window_background">#0B1520</color>
</resources>
