<manifest xmlns:android="http://schemas.android.com/apk/res/android">
  <application>
    <!-- Debug builds of react-native-background-geolocation need no licence. -->
    <meta-data
      android:name="com.transistorsoft.locationmanager.license"
      android:value="${geolocationLicence}" />
  </application>
</manifest>
