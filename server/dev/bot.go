package main

import "runup/server/internal/bot"

var botFeature = feature{register: bot.Register}
