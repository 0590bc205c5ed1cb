<resources>
    <color name="brand">#1E3A8A</color>
    <color name="primary">#1E3A8A</color>
    <color name="background">#F8F9FD</color>
</resources>
