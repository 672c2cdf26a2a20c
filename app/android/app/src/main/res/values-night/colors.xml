<resources>
    <color name="action">#5DBFFF</color>
    <color name="page">#171717</color>
</resources>
