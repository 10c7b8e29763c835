<?xml version="1.0" encoding="utf-8"?>
<!-- Debug builds load the bundle from Metro over HTTP, at the development computer's address. -->
<network-security-config>
    <base-config cleartextTrafficPermitted="true" />
</network-security-config>
