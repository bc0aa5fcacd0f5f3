package main

import accountsettings "runup/server/internal/settings"

var settingsFeature = feature{register: accountsettings.Register}
