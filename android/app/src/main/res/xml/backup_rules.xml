<?xml version="1.0" encoding="utf-8"?>
<!-- Android 11 and earlier. Keep equal to cloud-backup in data_extraction_rules.xml. -->
<full-backup-content>
    <include domain="database" path="." />
    <include domain="file" path="async-storage" />
</full-backup-content>
