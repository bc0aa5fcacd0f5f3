package main

import "runup/server/internal/planning"

var planningFeature = feature{register: planning.Register}
