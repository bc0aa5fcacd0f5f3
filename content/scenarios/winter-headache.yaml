title: A winter headache
summary: A frosty start, a warm cabin and a growing headache.
track: airplane
order: 50
aircraft: single
terrain: snow
icon: snowflake
attitude: resignation
decisions:
  - id: step-1
    situation: {enduranceMin: 240, sky: clear, weather: '-8°C, clear', daylightMin: 420}
    prompt: A thin frost covers the wings. The heated hangar would take 40 minutes to melt it.
    lesson: frost
    choices:
      - text: Clear all of it and dry the wings before you go
        next: step-2
      - text: Take off. It is a thin layer, and cold air helps
        attitude: invulnerability
        next: step-1b
  - id: step-1b
    situation: {enduranceMin: 238, sky: clear, weather: '-8°C, clear', daylightMin: 415}
    prompt: On the takeoff roll the airplane passes its usual liftoff speed and does not want to fly.
    lesson: frost
    choices:
      - text: Abort, and clean the wings before trying again
        next: step-2
      - text: Add a few knots, lift off and fly it gently
        attitude: macho
        next: step-2
  - id: step-2
    situation: {enduranceMin: 190, sky: clear, weather: -12°C aloft, daylightMin: 330}
    prompt: An hour out, with the heater on full, you notice a dull headache and a faint smell of exhaust.
    lesson: carbon-monoxide
    choices:
      - text: Heater off, vents open
        next: step-3a
      - text: Put it down to the early start, and keep warm
        attitude: invulnerability
        next: step-3b
  - id: step-3a
    situation: {enduranceMin: 175, sky: scattered, weather: -12°C aloft, daylightMin: 315}
    prompt: The cabin is freezing, and your head is clearing a little. Home is 50 minutes away and an airport is 8 miles off.
    lesson: airworthy
    choices:
      - text: Land at the nearby airport
        next: step-4a
      - text: Head home with just a little heat. You feel better
        attitude: invulnerability
        next: step-4b
  - id: step-3b
    situation: {enduranceMin: 165, sky: scattered, weather: -12°C aloft, daylightMin: 305}
    prompt: Your passenger has dozed off, and you have misdialed a frequency twice.
    lesson: ask-early
    choices:
      - text: Heater off, vents open, declare and land
        next: step-4a
      - text: It has been a long day. Let the autopilot fly
        attitude: resignation
        next: step-4b
  - id: step-4a
    situation: {enduranceMin: 160, sky: scattered, weather: '-6°C, light wind', daylightMin: 290}
    prompt: On the ground the headache lingers. No mechanic is in until tomorrow.
    lesson: carbon-monoxide
    choices:
      - text: Ground the airplane and see a doctor
        next: a-cracked-muffler
      - text: Fly home with the heater off. That needs no mechanic
        attitude: anti-authority
        next: home-barely
  - id: step-4b
    situation: {enduranceMin: 145, sky: overcast, weather: -12°C aloft, daylightMin: 285}
    prompt: Your vision is narrowing. A controller keeps asking why you are off altitude.
    lesson: ask-early
    choices:
      - text: Open the window and say "Mayday"
        next: fresh-air-just-in-time
      - text: Let the controller sort it out, and rest for a moment
        attitude: resignation
        next: no-reply
endings:
  - id: a-cracked-muffler
    outcome: safe
    title: A cracked muffler
    text: The clinic confirms carbon monoxide, and the mechanic finds the crack.
  - id: home-barely
    outcome: violation
    title: Home, barely
    text: You land confused and sick, in an airplane that you knew was unsafe.
  - id: fresh-air-just-in-time
    outcome: close-call
    title: Fresh air, just in time
    text: The controller talks you to a runway, where an ambulance waits.
  - id: no-reply
    outcome: accident
    title: No reply
    text: The airplane flies on with nobody awake at the controls.
lessons:
  - id: frost
    text: Frost cuts lift and adds drag. Remove all of it before flight.
    source: {doc: FAA-H-8083-25C, locator: 12-15, keyTerms: [free of frost]}
  - id: carbon-monoxide
    text: Headache, drowsiness or an exhaust smell with the heater on suggests carbon monoxide. Heater off, vents open, and see a doctor if it lasts.
    source: {doc: AIM, locator: 8-1-4, keyTerms: [shut off the heater]}
  - id: airworthy
    text: You decide whether the aircraft is safe to fly, and you must end the flight when it is not.
    source: {doc: 14 CFR 91, locator: '91.7', keyTerms: [discontinue the flight]}
  - id: ask-early
    text: The moment you doubt your position, fuel or weather, you are in an urgency condition. Ask for help then.
    source: {doc: AIM, locator: 6-1-2, keyTerms: [becomes doubtful]}
