<resources>
    <color name="accent">#0a4a82</color>
    <color name="surface">#ffffff</color>
</resources>
