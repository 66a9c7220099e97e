<resources>
    <string name="app_name">Lagan</string>
</resources>
