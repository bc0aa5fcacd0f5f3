title: Fog in the valley
summary: The cloud keeps pushing you lower along the river.
track: helicopter
order: 90
aircraft: helicopter
terrain: forest
icon: fog
attitude: invulnerability
decisions:
  - id: step-1
    situation: {enduranceMin: 130, sky: overcast, weather: '900 ft, 5 SM', daylightMin: 180}
    prompt: You are ferrying a VFR helicopter up a river valley, and the temperature is close to the dew point.
    lesson: decision-point
    choices:
      - text: Set 500 feet AGL as your limit and mark landing sites
        next: step-2a
      - text: Go and see. A helicopter can always slow down or land
        attitude: invulnerability
        next: step-2b
  - id: step-2a
    situation: {enduranceMin: 100, sky: overcast, weather: '600 ft, 3 SM', daylightMin: 150}
    prompt: The cloud presses you down to your limit. One of your marked fields is ahead.
    lesson: decision-point
    choices:
      - text: Land in the field
        next: step-3a
      - text: Drop another 100 feet. Your limit had margin built in
        attitude: anti-authority
        next: step-3b
  - id: step-2b
    situation: {enduranceMin: 98, sky: overcast, weather: '500 ft, 2 SM', daylightMin: 148}
    prompt: You have been easing lower for ten minutes and are now at 300 feet. A pasture passes on the right.
    lesson: decision-point
    choices:
      - text: Land in the pasture
        next: step-3a
      - text: Slow down and follow the river, which you know well
        attitude: macho
        next: step-3b
  - id: step-3a
    situation: {enduranceMin: 92, sky: rain, weather: '400 ft, drizzle', daylightMin: 135}
    prompt: On the way in to land you notice two poles at the near edge, but no wire.
    lesson: wires
    choices:
      - text: Assume a wire, and cross above a pole
        next: step-4a
      - text: Come in midway between the poles, where it looks clear
        attitude: invulnerability
        next: step-4c
  - id: step-3b
    situation: {enduranceMin: 85, sky: fog, weather: '200 ft, 1 SM', daylightMin: 135}
    prompt: At 100 feet you pass a tower on the bank. The next bend is hidden in mist, and a gravel bar is below.
    lesson: wires
    choices:
      - text: Land on the gravel bar
        next: step-4a
      - text: The bar may be soft, so there is no choice but to go on
        attitude: resignation
        next: step-4b
  - id: step-4a
    situation: {enduranceMin: 88, sky: fog, weather: '300 ft, 1 SM', daylightMin: 50}
    prompt: You have waited on the ground for over an hour. The customer calls, annoyed, and dusk is near.
    lesson: decision-point
    choices:
      - text: Tie down for the night
        next: a-night-at-the-farm
      - text: Creep along at a speed that you know you can handle
        attitude: macho
        next: two-miles-further
  - id: step-4b
    situation: {enduranceMin: 78, sky: fog, weather: Fog to the ground, daylightMin: 128}
    prompt: The trees are fading into white. You can just see a clearing under your feet.
    lesson: decision-point
    choices:
      - text: Stop while you can see, and land in it
        next: down-in-the-clearing
      - text: Climb and turn back right away
        attitude: impulsivity
        next: no-horizon
  - id: step-4c
    situation: {enduranceMin: 91, sky: rain, weather: '400 ft, drizzle', daylightMin: 133}
    prompt: A thin line appears across the windshield, a few seconds ahead.
    lesson: wires
    choices:
      - text: Climb and go around
        next: over-by-a-skid
      - text: Duck under it right away
        attitude: impulsivity
        next: wire-strike
endings:
  - id: a-night-at-the-farm
    outcome: safe
    title: A night at the farm
    text: You finish the trip next morning under a clear sky.
  - id: two-miles-further
    outcome: close-call
    title: Two miles further
    text: The fog forces you down again, this time on a road in near darkness.
  - id: down-in-the-clearing
    outcome: close-call
    title: Down in the clearing
    text: You land with branches close to the rotor, and wait for morning.
  - id: no-horizon
    outcome: accident
    title: No horizon
    text: Without a reference, you lose control within a minute.
  - id: over-by-a-skid
    outcome: close-call
    title: Over by a skid
    text: You clear the wire, circle, and land from the other side.
  - id: wire-strike
    outcome: accident
    title: Wire strike
    text: There was a second, lower wire.
lessons:
  - id: decision-point
    text: When the weather falls below your minimums, turn back or land somewhere safe and wait.
    source: {doc: FAA-H-8083-21B, locator: 11-24, keyTerms: [en route decision point]}
  - id: wires
    text: Wires are hard to see. Look for their poles and towers.
    source: {doc: FAA-H-8083-21B, locator: 10-9, keyTerms: [wires are especially difficult to see]}
