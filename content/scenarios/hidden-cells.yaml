title: Hidden cells
summary: Storms are buried in the cloud along your clearance.
track: instrument
order: 190
aircraft: twin
terrain: plains
icon: satellite-antenna
attitude: resignation
decisions:
  - id: step-1
    situation: {enduranceMin: 240, sky: rain, weather: Embedded storms, daylightMin: 200}
    prompt: Embedded storms are forecast on your route. You have datalink weather but no radar. A route to the west stays clear of cloud.
    lesson: storm-distance
    choices:
      - text: File the western route
        next: step-2a
      - text: File direct, and use the datalink to stay between the cells
        attitude: invulnerability
        next: step-2b
  - id: step-2a
    situation: {enduranceMin: 200, sky: scattered, weather: Buildups to the east, daylightMin: 160}
    prompt: ATC gives you a turn for traffic that points at a wall of cloud.
    lesson: clearance
    choices:
      - text: Say "unable" and ask for another heading
        next: step-3a
      - text: Take the turn. The controller has radar
        attitude: resignation
        next: step-3b
  - id: step-2b
    situation: {enduranceMin: 205, sky: rain, weather: 'In cloud, rain', daylightMin: 165}
    prompt: In cloud, the rain gets heavier where your screen shows only light returns.
    lesson: ask-early
    choices:
      - text: Ask ATC for the quickest way out to the west
        next: step-3a
      - text: Hold your course. The screen shows nothing serious
        attitude: invulnerability
        next: step-3b
  - id: step-3a
    situation: {enduranceMin: 150, sky: scattered, weather: Line across the route, daylightMin: 110}
    prompt: In clear air, you see that the storms have joined into a line between you and the destination.
    lesson: storm-divert
    choices:
      - text: Divert and wait
        next: step-4a
      - text: Pick the lightest spot on the screen, and fly it carefully
        attitude: macho
        next: step-4b
  - id: step-3b
    situation: {enduranceMin: 185, sky: storm, weather: Lightning nearby, daylightMin: 145}
    prompt: Lightning flashes ahead. The frequency is too busy to get a word in.
    lesson: authority
    choices:
      - text: Use your emergency authority, turn away and land
        next: step-4a
      - text: Hold the heading until you can get a word in
        attitude: resignation
        next: step-4b
  - id: step-4a
    situation: {enduranceMin: 130, sky: rain, weather: Line passing, daylightMin: 30}
    prompt: You have landed. The line has nearly passed, but you have now been up for 16 hours.
    lesson: fatigue
    choices:
      - text: Sleep, and go in the morning
        next: clear-behind-the-front
      - text: Go once it has passed. You still feel alert
        attitude: invulnerability
        next: the-wrong-altitude
  - id: step-4b
    situation: {enduranceMin: 140, sky: storm, weather: Severe turbulence, daylightMin: 100}
    prompt: You are in a cell. The altimeter swings by a thousand feet.
    lesson: inside-a-storm
    choices:
      - text: Hold a level attitude, slow down and tell ATC
        next: spat-out
      - text: Correct firmly to hold your assigned altitude
        attitude: impulsivity
        next: overstressed
endings:
  - id: clear-behind-the-front
    outcome: safe
    title: Clear behind the front
    text: The morning flight is the smoothest of the year.
  - id: the-wrong-altitude
    outcome: close-call
    title: The wrong altitude
    text: Exhausted, you descend through a step-down fix. A low-altitude alert saves you.
  - id: spat-out
    outcome: close-call
    title: Spat out
    text: You come out with hail dents and a cracked windshield.
  - id: overstressed
    outcome: accident
    title: Overstressed
    text: The gusts and your inputs together exceed what the wing can bear.
lessons:
  - id: storm-distance
    text: Stay at least 20 miles from a severe storm or an intense echo, above all under its anvil.
    source: {doc: AIM, locator: 7-1-27, keyTerms: [at least 20 miles]}
  - id: clearance
    text: Keep to your clearance until it is amended, unless there is an emergency. If in doubt, ask.
    source: {doc: 14 CFR 91, locator: '91.123', keyTerms: [amended clearance]}
  - id: ask-early
    text: The moment you doubt your position, fuel or weather, you are in an urgency condition. Ask for help then.
    source: {doc: AIM, locator: 6-1-2, keyTerms: [becomes doubtful]}
  - id: storm-divert
    text: If you cannot get around the storms, divert and wait on the ground.
    source: {doc: AIM, locator: 7-1-27, keyTerms: [wait out the thunderstorms]}
  - id: authority
    text: The pilot in command has the last word, and may depart from a rule as far as an emergency requires.
    source: {doc: 14 CFR 91, locator: '91.3', keyTerms: [final authority]}
  - id: fatigue
    text: Fatigue may not show until you make a serious error. The cure is rest.
    source: {doc: AIM, locator: 8-1-1, keyTerms: [treacherous hazards]}
  - id: inside-a-storm
    text: Inside a storm, set the power for turbulence penetration speed, hold a steady attitude, and let the altitude and airspeed vary.
    source: {doc: AIM, locator: 7-1-27, keyTerms: [constant attitude]}
