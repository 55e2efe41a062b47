<?xml version="1.0" encoding="utf-8"?>
<!-- Android 12 and later: nothing goes to the cloud; a phone-to-phone transfer keeps the notes. -->
<data-extraction-rules>
    <cloud-backup>
        <exclude domain="root" path="." />
        <exclude domain="file" path="." />
        <exclude domain="database" path="." />
        <exclude domain="sharedpref" path="." />
        <exclude domain="external" path="." />
    </cloud-backup>
    <device-transfer>
        <!-- Notifee's schedule holds Parcels, which another Android version may fail to read.
             The app rebuilds it at launch. -->
        <exclude domain="database" path="notifee_core_database" />
    </device-transfer>
</data-extraction-rules>
