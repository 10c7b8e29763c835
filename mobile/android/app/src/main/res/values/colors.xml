<resources>
    <color name="accent">#2563EB</color>
    <color name="window_background">#F8FAFC</color>
</resources>
