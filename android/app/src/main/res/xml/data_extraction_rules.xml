<?xml version="1.0" encoding="utf-8"?>
<!--
    Android 12 and later. Projects exist only on the phone, so their database is backed up.
    Collection images and PDFs are not: past 25 MB, Android stops backing up the whole app.
-->
<data-extraction-rules>
    <cloud-backup>
        <include domain="database" path="." />
        <include domain="file" path="async-storage" />
    </cloud-backup>
    <device-transfer>
        <include domain="database" path="." />
        <include domain="file" path="." />
    </device-transfer>
</data-extraction-rules>
