<?xml version="1.0" encoding="utf-8"?>
<network-security-config>
    <base-config cleartextTrafficPermitted="false" />
    <domain-config cleartextTrafficPermitted="true">
        <domain includeSubdomains="false">localhost</domain>
        <domain includeSubdomains="false">127.0.0.1</domain>
        <!-- The hub's set-up hotspot. The app seals what it sends there. -->
        <domain includeSubdomains="false">10.42.0.1</domain>
    </domain-config>
</network-security-config>
