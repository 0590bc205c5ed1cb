<resources>
    <string name="app_name">Pitchfolio</string>
</resources>
