<?xml version="1.0" encoding="utf-8"?>
<!-- Replaces react-native-share's file of this name, which covers the cache but not the exports. -->
<paths>
    <files-path name="exports" path="files/exports/" />
</paths>
