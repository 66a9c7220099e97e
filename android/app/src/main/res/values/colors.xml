<resources>
    <color name="primary">#1565C0</color>
</resources>
