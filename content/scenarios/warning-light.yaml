title: A light on the panel
summary: A small leak, a full schedule and a warning light.
track: helicopter
order: 140
aircraft: helicopter
terrain: city
icon: police-car-light
attitude: anti-authority
decisions:
  - id: step-1
    situation: {enduranceMin: 120, sky: clear, weather: 'Clear, light wind', daylightMin: 200}
    prompt: Before the day's last tours, you find a fresh streak of oil under the main gearbox.
    lesson: airworthy
    choices:
      - text: Have the mechanic look at it
        next: step-2a
      - text: Wipe it clean and fly. The oil level is fine
        attitude: invulnerability
        next: step-2b
  - id: step-2a
    situation: {enduranceMin: 120, sky: clear, weather: 'Clear, light wind', daylightMin: 170}
    prompt: The mechanic wants an hour to find the source. Your manager says to fly now and fix it tonight.
    lesson: authority
    choices:
      - text: Wait for the mechanic
        next: step-3a
      - text: Fly. The manager is responsible for the schedule
        attitude: resignation
        next: step-3b
  - id: step-2b
    situation: {enduranceMin: 100, sky: clear, weather: 'Clear, light wind', daylightMin: 170}
    prompt: Over the city you hear a faint new whine. The heliport is three minutes behind you.
    lesson: airworthy
    choices:
      - text: Return and hand it to the mechanic
        next: step-3a
      - text: Finish the tour. The gauges are all normal
        attitude: invulnerability
        next: step-3b
  - id: step-3a
    situation: {enduranceMin: 115, sky: scattered, weather: 'Clear, light wind', daylightMin: 90}
    prompt: A seal is replaced, but the leak check and the logbook entry are not done. Passengers are waiting.
    lesson: airworthy
    choices:
      - text: Wait until the work is finished
        next: step-4a
      - text: Go. The repair is done, and the entry can follow
        attitude: anti-authority
        next: step-4b
  - id: step-3b
    situation: {enduranceMin: 85, sky: scattered, weather: 'Clear, light wind', daylightMin: 150}
    prompt: The gearbox warning light flickers. A sports field is below, and the heliport is eight minutes away.
    lesson: airworthy
    choices:
      - text: Land on the field and call the mechanic
        next: step-4a
      - text: Head for base. Landing out is overkill for a flicker
        attitude: anti-authority
        next: step-4b
  - id: step-4a
    situation: {enduranceMin: 110, sky: scattered, weather: Haze, daylightMin: 40}
    prompt: The helicopter is repaired and signed off. On the next tour, a passenger offers a big tip for a low pass down the avenue.
    lesson: safe-altitude
    choices:
      - text: Keep a height from which you can land safely
        next: sunset-tour
      - text: Give them one smooth low pass. You have the skill
        attitude: macho
        next: on-everyone-s-phone
  - id: step-4b
    situation: {enduranceMin: 78, sky: scattered, weather: Haze, daylightMin: 80}
    prompt: The gearbox light is on steadily, with a grinding noise. There is an empty parking lot below.
    lesson: authority
    choices:
      - text: Land there at once
        next: between-the-lamp-posts
      - text: Slow down and make the heliport, two minutes away
        attitude: invulnerability
        next: one-minute-short
endings:
  - id: sunset-tour
    outcome: safe
    title: Sunset tour
    text: The passengers get their view, from a sound helicopter.
  - id: on-everyone-s-phone
    outcome: violation
    title: On everyone's phone
    text: The video of your pass, with nowhere to land, reaches the FAA that night.
  - id: between-the-lamp-posts
    outcome: close-call
    title: Between the lamp posts
    text: You shut down with the gearbox too hot to touch.
  - id: one-minute-short
    outcome: accident
    title: One minute short
    text: The gearbox fails over the rooftops.
lessons:
  - id: airworthy
    text: You decide whether the aircraft is safe to fly, and you must end the flight when it is not.
    source: {doc: 14 CFR 91, locator: '91.7', keyTerms: [discontinue the flight]}
  - id: authority
    text: The pilot in command has the last word, and may depart from a rule as far as an emergency requires.
    source: {doc: 14 CFR 91, locator: '91.3', keyTerms: [final authority]}
  - id: safe-altitude
    text: Always stay high enough to land without undue hazard to others if the engine fails.
    source: {doc: 14 CFR 91, locator: '91.119', keyTerms: [without undue hazard]}
