<resources>
  <string name="app_name">Jobwren</string>
</resources>