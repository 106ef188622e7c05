<resources>
    <string name="app_name">Vanitone</string>
</resources>
