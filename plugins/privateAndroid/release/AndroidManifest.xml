<manifest xmlns:android="http://schemas.android.com/apk/res/android"
  xmlns:tools="http://schemas.android.com/tools">
  <!-- This outranks the app's manifest and every library's, ML Kit's among them.
       Debug builds keep the permission, to load their code from Metro. -->
  <uses-permission android:name="android.permission.INTERNET" tools:node="remove" />
</manifest>
