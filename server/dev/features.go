package main

// features lists the packages that the dev server registers and seeds, in order.
var features = []feature{}
