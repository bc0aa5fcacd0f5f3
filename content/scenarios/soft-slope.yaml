title: The soft slope
summary: A muddy hillside is the closest spot to the ranch house.
track: helicopter
order: 120
aircraft: helicopter
terrain: plains
icon: sheaf-of-rice
attitude: impulsivity
decisions:
  - id: step-1
    situation: {enduranceMin: 110, sky: scattered, weather: 'Light wind, wet ground', daylightMin: 260}
    prompt: The rancher waves you toward a wet slope by the house. There is level gravel 300 yards away.
    lesson: reconnaissance
    choices:
      - text: Look over both sites from the air first
        next: step-2a
      - text: Go straight to where he is pointing. He knows his land
        attitude: impulsivity
        next: step-2b
  - id: step-2a
    situation: {enduranceMin: 105, sky: scattered, weather: 'Light wind, wet ground', daylightMin: 255}
    prompt: The slope looks steep and rutted. Your passenger does not want to walk.
    lesson: slope
    choices:
      - text: Land on the gravel
        next: step-3a
      - text: Take the slope. Your passenger has decided
        attitude: resignation
        next: step-3b
  - id: step-2b
    situation: {enduranceMin: 106, sky: scattered, weather: 'Light wind, wet ground', daylightMin: 256}
    prompt: The upslope skid is down. The cyclic is nearly at its stop and the other skid is still in the air.
    lesson: slope
    choices:
      - text: Lift off and go to the gravel
        next: step-3a
      - text: Ease it down the last few inches. You have the touch
        attitude: macho
        next: step-3b
  - id: step-3a
    situation: {enduranceMin: 100, sky: rain, weather: Showers, daylightMin: 120}
    prompt: Later, the rancher asks you to move onto the soft grass by the barn to load some heavy boxes.
    lesson: authority
    choices:
      - text: Have the boxes brought to the gravel
        next: step-4a
      - text: Hop over now, and save him the carrying
        attitude: impulsivity
        next: step-4b
  - id: step-3b
    situation: {enduranceMin: 100, sky: rain, weather: Showers, daylightMin: 120}
    prompt: You got it down. Two hours later, one skid has sunk into the mud.
    lesson: rollover
    choices:
      - text: Dig it free, then lift slowly and move to the gravel
        next: step-4a
      - text: Lift gently. It will pull free
        attitude: invulnerability
        next: step-4b
  - id: step-4a
    situation: {enduranceMin: 95, sky: rain, weather: Showers, daylightMin: 90}
    prompt: Ready to leave, you cannot remember removing the strap that the rancher tied to a skid.
    lesson: airworthy
    choices:
      - text: Shut down and walk around
        next: the-strap-was-still-on
      - text: Lift off. You always untie it
        attitude: invulnerability
        next: a-sharp-tug
  - id: step-4b
    situation: {enduranceMin: 95, sky: rain, weather: 'Showers, soft ground', daylightMin: 100}
    prompt: As you lift, the right skid sticks in the mud and the helicopter starts to roll around it.
    lesson: rollover
    choices:
      - text: Lower the collective smoothly
        next: back-on-both-skids
      - text: Add collective quickly to break free
        attitude: impulsivity
        next: dynamic-rollover
endings:
  - id: the-strap-was-still-on
    outcome: safe
    title: The strap was still on
    text: You untie it and fly home, five minutes late.
  - id: a-sharp-tug
    outcome: close-call
    title: A sharp tug
    text: The strap snatches the skid. You get the collective down just in time.
  - id: back-on-both-skids
    outcome: close-call
    title: Back on both skids
    text: The helicopter thumps level. You shut down and find a shovel.
  - id: dynamic-rollover
    outcome: accident
    title: Dynamic rollover
    text: More thrust drives the roll, and the blades hit the ground.
lessons:
  - id: reconnaissance
    text: A high reconnaissance finds the wind, the obstacles, the way in and out, and forced landing areas.
    source: {doc: FAA-H-8083-21B, locator: 10-2, keyTerms: [high reconnaissance]}
  - id: slope
    text: If the cyclic nears its limit before both skids are down, return to a hover and find a gentler slope.
    source: {doc: FAA-H-8083-21B, locator: 10-8, keyTerms: [lesser degree of slope]}
  - id: authority
    text: The pilot in command has the last word, and may depart from a rule as far as an emergency requires.
    source: {doc: 14 CFR 91, locator: '91.3', keyTerms: [final authority]}
  - id: rollover
    text: A smooth reduction of collective stops a roll about a skid better than cyclic does.
    source: {doc: FAA-H-8083-21B, locator: 11-13, keyTerms: [moderate collective reduction]}
  - id: airworthy
    text: You decide whether the aircraft is safe to fly, and you must end the flight when it is not.
    source: {doc: 14 CFR 91, locator: '91.7', keyTerms: [discontinue the flight]}
