title: The mountain clearing
summary: Two hikers want a ride out of a small, high clearing.
track: helicopter
order: 100
aircraft: helicopter
terrain: mountains
icon: camping
attitude: macho
decisions:
  - id: step-1
    situation: {enduranceMin: 100, sky: clear, weather: '28°C, 7,000 ft', daylightMin: 300}
    prompt: Two friends with heavy packs wave from a clearing ringed by tall pines.
    lesson: reconnaissance
    choices:
      - text: Circle for a high reconnaissance
        next: step-2a
      - text: Go straight in. You have landed in tighter places
        attitude: macho
        next: step-2b
  - id: step-2a
    situation: {enduranceMin: 92, sky: clear, weather: Wind 10 kt from the west, daylightMin: 292}
    prompt: Their campfire smoke shows that the easy way in is downwind. Into the wind takes another circuit.
    lesson: tailwind-approach
    choices:
      - text: Go around to approach into the wind
        next: step-3a
      - text: Take the easy way in. It is only 10 knots
        attitude: impulsivity
        next: step-3b
  - id: step-2b
    situation: {enduranceMin: 96, sky: clear, weather: Wind behind you, daylightMin: 296}
    prompt: On a steep final the ground is moving faster than the airspeed suggests.
    lesson: tailwind-approach
    choices:
      - text: Go around and approach into the wind
        next: step-3a
      - text: Slow down more and steepen it. You can still make the spot
        attitude: macho
        next: step-3b
  - id: step-3a
    situation: {enduranceMin: 85, sky: clear, weather: '29°C, 7,000 ft', daylightMin: 280}
    prompt: You land. The chart shows that you can climb out over the trees with one passenger, but not with two.
    lesson: power-margin
    choices:
      - text: Make two trips
        next: step-4a
      - text: Take both, with your best maximum performance takeoff
        attitude: macho
        next: step-4b
  - id: step-3b
    situation: {enduranceMin: 90, sky: clear, weather: Wind behind you, daylightMin: 290}
    prompt: Almost stopped at 300 feet, the helicopter shudders and sinks quickly.
    lesson: vortex-ring
    choices:
      - text: Fly forward out of it, and return into the wind
        next: step-3a
      - text: Raise the collective to stop the sink
        attitude: impulsivity
        next: step-4c
  - id: step-4a
    situation: {enduranceMin: 60, sky: scattered, weather: '31°C, wind dropping', daylightMin: 240}
    prompt: Back for the second hiker, you find it hotter and calm. The hover takes almost all of your power.
    lesson: density-altitude
    choices:
      - text: Leave the pack, and check the power again
        next: everyone-out
      - text: Load up. It worked last time, and you have less fuel now
        attitude: invulnerability
        next: pine-needles-on-the-skids
  - id: step-4b
    situation: {enduranceMin: 82, sky: clear, weather: '29°C, 7,000 ft', daylightMin: 275}
    prompt: Halfway up the trees, the low rpm horn sounds.
    lesson: power-margin
    choices:
      - text: Lower the collective a little to regain rpm, and settle back into the clearing
        next: a-firm-return
      - text: Raise the collective a little more to clear the tops
        attitude: impulsivity
        next: rotor-droop
  - id: step-4c
    situation: {enduranceMin: 89, sky: clear, weather: Wind behind you, daylightMin: 289}
    prompt: The sink rate doubles. The trees are coming up fast.
    lesson: vortex-ring
    choices:
      - text: Ease the collective and get airspeed
        next: out-at-the-treetops
      - text: It is too low to recover. Hold it level and brace
        attitude: resignation
        next: settling-with-power
endings:
  - id: everyone-out
    outcome: safe
    title: Everyone out
    text: It takes an extra trip for the pack, with power in hand each time.
  - id: pine-needles-on-the-skids
    outcome: close-call
    title: Pine needles on the skids
    text: You clear the trees by inches, with the rpm sagging.
  - id: a-firm-return
    outcome: close-call
    title: A firm return
    text: You land hard but upright, and one passenger gets out.
  - id: rotor-droop
    outcome: accident
    title: Rotor droop
    text: More pitch slows the rotor further, and you settle into the trees.
  - id: out-at-the-treetops
    outcome: close-call
    title: Out at the treetops
    text: The rotor bites clean air just in time. You go home empty.
  - id: settling-with-power
    outcome: accident
    title: Settling with power
    text: The helicopter falls in its own downwash all the way to the ground.
lessons:
  - id: reconnaissance
    text: A high reconnaissance finds the wind, the obstacles, the way in and out, and forced landing areas.
    source: {doc: FAA-H-8083-21B, locator: 10-2, keyTerms: [high reconnaissance]}
  - id: tailwind-approach
    text: A steep approach with a tailwind invites vortex ring state.
    source: {doc: FAA-H-8083-21B, locator: 11-9, keyTerms: [tailwind component]}
  - id: power-margin
    text: Leaving a confined area usually takes more power than arriving, so plan the departure first.
    source: {doc: FAA-H-8083-21B, locator: 10-9, keyTerms: [more power is required to take off]}
  - id: vortex-ring
    text: In vortex ring state, more collective alone increases the sink. Fly out of the downwash.
    source: {doc: FAA-H-8083-21B, locator: 11-9, keyTerms: [increasing airspeed]}
  - id: density-altitude
    text: High ground, heat and humidity thin the air, and the aircraft performs as if it were higher.
    source: {doc: FAA-H-8083-25C, locator: 4-4, keyTerms: [High density altitude]}
