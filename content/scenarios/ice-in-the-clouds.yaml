title: Ice in the clouds
summary: Your airplane has no ice protection, and the cloud is below freezing.
track: instrument
order: 150
aircraft: single
terrain: snow
icon: ice
attitude: invulnerability
decisions:
  - id: step-1
    situation: {enduranceMin: 260, sky: overcast, weather: 'Freezing level 5,000 ft', daylightMin: 300}
    prompt: The direct airway needs 7,000 feet, in cloud. A longer route over low ground can be flown at 3,000.
    lesson: freezing-level
    choices:
      - text: File the low route
        next: step-2a
      - text: File direct. There are no reports of ice
        attitude: invulnerability
        next: step-2b
  - id: step-2a
    situation: {enduranceMin: 215, sky: overcast, weather: '+3°C at 3,000 ft', daylightMin: 255}
    prompt: ATC offers a shortcut over the hills if you can climb to 7,000.
    lesson: freezing-level
    choices:
      - text: Say "unable" because of icing
        next: step-3a
      - text: Take it now. It means less time in the weather
        attitude: impulsivity
        next: step-3b
  - id: step-2b
    situation: {enduranceMin: 220, sky: snow, weather: '-4°C, in cloud', daylightMin: 260}
    prompt: A white line is forming on the leading edges.
    lesson: icing
    choices:
      - text: Report it and ask for lower ground and warmer air
        next: step-3a
      - text: It is only a trace. Keep an eye on it
        attitude: invulnerability
        next: step-3b
  - id: step-3a
    situation: {enduranceMin: 170, sky: rain, weather: '+1°C, rain', daylightMin: 210}
    prompt: Down low, the temperature is falling. An airplane ahead reports freezing rain. An airport behind you is at +5°C.
    lesson: icing
    choices:
      - text: Divert to the warmer airport
        next: step-4a
      - text: Continue. You can turn around if you see ice
        attitude: macho
        next: step-4b
  - id: step-3b
    situation: {enduranceMin: 195, sky: snow, weather: '-5°C, ice building', daylightMin: 235}
    prompt: You have lost 15 knots. ATC says to expect lower in ten minutes.
    lesson: authority
    choices:
      - text: Declare, and turn toward warmer air now
        next: step-4a
      - text: Wait. ATC has traffic below you
        attitude: resignation
        next: step-4b
  - id: step-4a
    situation: {enduranceMin: 140, sky: overcast, weather: '+5°C, 1,200 ft', daylightMin: 150}
    prompt: You have landed in warmer air. The freezing rain ahead is forecast to end in three hours, after dark.
    lesson: icing
    choices:
      - text: Stay until morning
        next: clean-wings
      - text: Refuel and leave now, to be there before dark
        attitude: impulsivity
        next: a-glazed-windshield
  - id: step-4b
    situation: {enduranceMin: 150, sky: snow, weather: Heavy ice, daylightMin: 190}
    prompt: At full power you can no longer hold altitude, and the airframe is buffeting.
    lesson: ask-early
    choices:
      - text: Keep the speed up, declare and descend to the nearest runway
        next: fast-and-heavy
      - text: Raise the nose to hold the assigned altitude
        attitude: impulsivity
        next: an-early-stall
endings:
  - id: clean-wings
    outcome: safe
    title: Clean wings
    text: Next morning you finish the trip in dry, clear air.
  - id: a-glazed-windshield
    outcome: close-call
    title: A glazed windshield
    text: Ten minutes out, the ice sends you back, peering through the side window.
  - id: fast-and-heavy
    outcome: close-call
    title: Fast and heavy
    text: You land at full power, and slabs of ice fall on the runway.
  - id: an-early-stall
    outcome: accident
    title: An early stall
    text: The iced wing stalls far above its usual speed, in cloud.
lessons:
  - id: freezing-level
    text: Know the freezing level, and where the air is warmer, before you go.
    source: {doc: AIM, locator: 7-1-19, keyTerms: [freezing level]}
  - id: icing
    text: At the first ice, leave the precipitation or reach air above freezing, and tell ATC.
    source: {doc: AIM, locator: 7-1-19, keyTerms: [get out of the area of precipitation]}
  - id: authority
    text: The pilot in command has the last word, and may depart from a rule as far as an emergency requires.
    source: {doc: 14 CFR 91, locator: '91.3', keyTerms: [final authority]}
  - id: ask-early
    text: The moment you doubt your position, fuel or weather, you are in an urgency condition. Ask for help then.
    source: {doc: AIM, locator: 6-1-2, keyTerms: [becomes doubtful]}
