title: The perfect shot
summary: A photographer keeps asking for lower and slower.
track: helicopter
order: 110
aircraft: helicopter
terrain: coast
icon: camera
attitude: resignation
decisions:
  - id: step-1
    situation: {enduranceMin: 120, sky: clear, weather: Wind 15 kt, daylightMin: 150}
    prompt: A photographer has hired you to shoot a house on the cliffs. She is in a hurry to catch the light.
    lesson: authority
    choices:
      - text: Agree on a minimum height and speed first
        next: step-2a
      - text: Lift off while the light lasts, and brief on the way
        attitude: impulsivity
        next: step-2b
  - id: step-2a
    situation: {enduranceMin: 95, sky: clear, weather: Wind 15 kt, daylightMin: 125}
    prompt: The best angle needs a slow, downwind pass below the height that you agreed.
    lesson: safe-altitude
    choices:
      - text: Offer a higher pass into the wind
        next: step-3a
      - text: Fly the pass. The customer decides the shot
        attitude: resignation
        next: step-3b
  - id: step-2b
    situation: {enduranceMin: 98, sky: clear, weather: Wind 18 kt, daylightMin: 128}
    prompt: She keeps calling "lower, slower". You are at 200 feet and 20 knots, turning downwind.
    lesson: tail-rotor
    choices:
      - text: Fly out, and set up again into the wind
        next: step-3a
      - text: Bring it to a steady hover for her. You have the touch
        attitude: macho
        next: step-3b
  - id: step-3a
    situation: {enduranceMin: 70, sky: scattered, weather: Wind 18 kt, daylightMin: 100}
    prompt: The passes into the wind go well. Now she wants one low over the crowded beach.
    lesson: safe-altitude
    choices:
      - text: Stay high and clear of the crowd, with a place to land
        next: step-4a
      - text: Make one slow pass along the waterline. The rule is vague anyway
        attitude: anti-authority
        next: step-4b
  - id: step-3b
    situation: {enduranceMin: 85, sky: scattered, weather: Gusty tailwind, daylightMin: 115}
    prompt: Slow and downwind, you are using more and more left pedal, and the nose twitches right.
    lesson: tail-rotor
    choices:
      - text: Gain airspeed now and climb away
        next: step-4a
      - text: Hold it for five more seconds. There is pedal left
        attitude: invulnerability
        next: step-4b
  - id: step-4a
    situation: {enduranceMin: 42, sky: scattered, weather: Wind 18 kt, daylightMin: 60}
    prompt: Base is 20 minutes away. She asks for 15 more minutes as the light turns gold.
    lesson: rotorcraft-reserve
    choices:
      - text: Head back now
        next: the-cover-shot
      - text: Stay. She is the one who decides when the job is done
        attitude: resignation
        next: low-fuel-light
  - id: step-4b
    situation: {enduranceMin: 68, sky: scattered, weather: Gusty tailwind, daylightMin: 98}
    prompt: The nose whips to the right and keeps going.
    lesson: tail-rotor
    choices:
      - text: Full left pedal, forward cyclic, less power
        next: one-full-turn
      - text: Raise the collective at once to gain height
        attitude: impulsivity
        next: spinning-down
endings:
  - id: the-cover-shot
    outcome: safe
    title: The cover shot
    text: She has her picture, and you land with your reserve.
  - id: low-fuel-light
    outcome: close-call
    title: Low fuel light
    text: It comes on over the water, eight minutes from base.
  - id: one-full-turn
    outcome: close-call
    title: One full turn
    text: You fly out of the spin at 60 feet. Nobody asks for another pass.
  - id: spinning-down
    outcome: accident
    title: Spinning down
    text: More power feeds the yaw, and the helicopter spins into the surf.
lessons:
  - id: authority
    text: The pilot in command has the last word, and may depart from a rule as far as an emergency requires.
    source: {doc: 14 CFR 91, locator: '91.3', keyTerms: [final authority]}
  - id: safe-altitude
    text: Always stay high enough to land without undue hazard to others if the engine fails.
    source: {doc: 14 CFR 91, locator: '91.119', keyTerms: [without undue hazard]}
  - id: tail-rotor
    text: For a sudden right yaw with a counterclockwise rotor, use full left pedal and forward cyclic, and reduce power if height allows. Plan the escape path first.
    source: {doc: FAA-H-8083-21B, locator: 11-21, keyTerms: [full left pedal]}
  - id: rotorcraft-reserve
    text: A helicopter must start a VFR flight with 20 minutes of reserve, allowing for the wind.
    source: {doc: 14 CFR 91, locator: '91.151', keyTerms: [20 minutes]}
