<resources>
    <color name="primary">#A9BFFF</color>
    <color name="background">#0D1424</color>
</resources>
