<resources>
    <string name="app_name">Feria</string>
</resources>
