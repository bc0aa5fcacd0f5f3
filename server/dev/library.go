package main

import "runup/server/internal/library"

var libraryFeature = feature{register: library.Register}
