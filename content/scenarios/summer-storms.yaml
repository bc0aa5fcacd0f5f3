title: Between the storms
summary: A line of storms is building across your route.
track: airplane
order: 70
aircraft: single
terrain: plains
icon: cloud-with-lightning
attitude: impulsivity
decisions:
  - id: step-1
    situation: {enduranceMin: 230, sky: scattered, weather: Storms 60 NM ahead, daylightMin: 300}
    prompt: Radar shows a broken line of storms across your route. Going around its south end adds 40 minutes.
    lesson: storm-distance
    choices:
      - text: Go around the south end
        next: step-2a
      - text: Go direct. The radar shows gaps in the line
        attitude: invulnerability
        next: step-2b
  - id: step-2a
    situation: {enduranceMin: 180, sky: scattered, weather: Storms 25 NM north, daylightMin: 250}
    prompt: The last cell has a big anvil. Cutting under it would save ten minutes, and the air there looks clear.
    lesson: storm-distance
    choices:
      - text: Keep 20 miles or more away
        next: step-3a
      - text: Cut the corner now, in the clear air
        attitude: impulsivity
        next: step-3b
  - id: step-2b
    situation: {enduranceMin: 195, sky: storm, weather: Cells 8 NM apart, daylightMin: 265}
    prompt: Your tablet shows a gap between two intense cells. Out of the window it looks darker than on the screen.
    lesson: storm-distance
    choices:
      - text: Turn away and go south
        next: step-3a
      - text: Dash through now, while the gap is open
        attitude: impulsivity
        next: step-3b
  - id: step-3a
    situation: {enduranceMin: 135, sky: overcast, weather: Storm near destination, daylightMin: 205}
    prompt: South of the line, you see a new cell growing beside your destination. An airport below you is in sunshine.
    lesson: storm-divert
    choices:
      - text: Land here and wait
        next: step-4a
      - text: Continue. With a tight approach you can be down before it
        attitude: macho
        next: step-4b
  - id: step-3b
    situation: {enduranceMin: 170, sky: storm, weather: 'Gap closing, turbulence', daylightMin: 240}
    prompt: You are not yet in cloud, but the gap is closing and lightning is close. It is still bright behind you.
    lesson: storm-divert
    choices:
      - text: Turn back before you enter it, and land
        next: step-4a
      - text: You are committed now. Slow down and ride it out
        attitude: resignation
        next: step-4b
  - id: step-4a
    situation: {enduranceMin: 120, sky: rain, weather: Storm passing, daylightMin: 150}
    prompt: After half an hour on the ground, your passenger is restless. The destination still reports lightning.
    lesson: storm-divert
    choices:
      - text: Wait until it is well clear
        next: a-rainbow-on-arrival
      - text: Leave now. It should be gone when you get there
        attitude: impulsivity
        next: chased-back
  - id: step-4b
    situation: {enduranceMin: 110, sky: storm, weather: 'Gust front, wind shear', daylightMin: 180}
    prompt: On final, under the edge of the storm, the airspeed jumps 20 knots and then collapses.
    lesson: go-around
    choices:
      - text: Full power, go around and fly away from the storm
        next: out-the-side
      - text: Add power and land. You can handle it, and the ground is safer
        attitude: macho
        next: slammed-down
endings:
  - id: a-rainbow-on-arrival
    outcome: safe
    title: A rainbow on arrival
    text: An hour later you land on a wet runway in calm air.
  - id: chased-back
    outcome: close-call
    title: Chased back
    text: The storm has not moved. You return, battered, to the airport that you left.
  - id: out-the-side
    outcome: close-call
    title: Out the side
    text: You climb away at treetop height and land elsewhere.
  - id: slammed-down
    outcome: accident
    title: Slammed down
    text: The downdraft puts you into the approach lights.
lessons:
  - id: storm-distance
    text: Stay at least 20 miles from a severe storm or an intense echo, above all under its anvil.
    source: {doc: AIM, locator: 7-1-27, keyTerms: [at least 20 miles]}
  - id: storm-divert
    text: If you cannot get around the storms, divert and wait on the ground.
    source: {doc: AIM, locator: 7-1-27, keyTerms: [wait out the thunderstorms]}
  - id: go-around
    text: A go-around is a normal maneuver. Pride and expecting to land are what delay it.
    source: {doc: FAA-H-8083-3C, locator: 9-10, keyTerms: [Landing expectancy]}
