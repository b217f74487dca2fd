<resources>
    <string name="app_name">Chalkbill</string>
</resources>
