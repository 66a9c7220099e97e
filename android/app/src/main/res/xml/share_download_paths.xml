<?xml version="1.0" encoding="utf-8"?>
<!-- Replaces react-native-share's file of this name, which covers the cache but not the exports. -->
<paths>
    <!-- Exports are in files/accounts/ID/exports/, where signing out erases them, and a path here
         takes no wildcard. Another app can read only the one file that is shared with it. -->
    <files-path name="accounts" path="files/accounts/" />
</paths>
