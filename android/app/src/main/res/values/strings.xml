<resources>
    <string name="app_name">Gearproof</string>
</resources>
