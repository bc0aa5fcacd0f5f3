title: The lowering ceiling
summary: A wedding lies beyond the ridge, and the clouds are coming down.
track: airplane
order: 10
aircraft: single
terrain: mountains
icon: wedding
attitude: invulnerability
decisions:
  - id: step-1
    situation: {enduranceMin: 210, sky: overcast, weather: '3,000 ft, lowering', daylightMin: 200}
    prompt: You are VFR only, and due at a wedding tonight. The direct route crosses a ridge where the ceiling is forecast to drop. The valley route takes 25 minutes longer and passes two airports.
    lesson: preflight
    choices:
      - text: Take the valley route
        next: step-2a
      - text: Go direct. You can always turn back if the forecast is right
        attitude: invulnerability
        next: step-2b
  - id: step-2a
    situation: {enduranceMin: 175, sky: overcast, weather: '2,500 ft, 8 SM', daylightMin: 165}
    prompt: Halfway along the valley, rain shows ahead. A side canyon leads toward the ridge and would win back the lost time.
    lesson: preflight
    choices:
      - text: Stay over the airports and get a weather update
        next: step-3a
      - text: Turn up the canyon now, ahead of the rain
        attitude: impulsivity
        next: step-3b
  - id: step-2b
    situation: {enduranceMin: 180, sky: overcast, weather: Ridge in cloud, daylightMin: 170}
    prompt: The ridge top has gone into the cloud. One pass still shows a strip of light.
    lesson: cloud-clearance
    choices:
      - text: Turn away and follow the valley
        next: step-3a
      - text: Slow down and take the pass. You have flown it before
        attitude: macho
        next: step-3b
  - id: step-3a
    situation: {enduranceMin: 150, sky: rain, weather: '1,500 ft, 5 SM', daylightMin: 140}
    prompt: In the valley, Flight Service reports that your destination has gone IFR. An airport is just below you.
    lesson: ask-early
    choices:
      - text: Divert and land here
        next: step-4a
      - text: Carry on and have a look. Reports often lag
        attitude: invulnerability
        next: step-4b
  - id: step-3b
    situation: {enduranceMin: 160, sky: rain, weather: '800 ft, 3 SM', daylightMin: 150}
    prompt: Terrain rises on both sides and wisps of cloud pass the wings. There is just room to turn.
    lesson: cloud-clearance
    choices:
      - text: Turn around and land at the valley airport
        next: step-4a
      - text: Turning here looks risky too. Keep going
        attitude: resignation
        next: step-4b
  - id: step-4a
    situation: {enduranceMin: 135, sky: rain, weather: '1,200 ft, 4 SM', daylightMin: 110}
    prompt: You are on the ground. Your passenger points at a brighter patch and says that you could still make the ceremony.
    lesson: authority
    choices:
      - text: Tie down and find a car
        next: in-time-for-the-cake
      - text: Head for the bright patch. You can handle marginal weather
        attitude: macho
        next: back-in-ten-minutes
  - id: step-4b
    situation: {enduranceMin: 135, sky: fog, weather: In cloud, daylightMin: 120}
    prompt: The ground disappears. The airspeed is rising, although the wings feel level.
    lesson: trust-instruments
    choices:
      - text: Reduce power, level the wings on the gauges, then climb and declare
        next: talked-down
      - text: Pull back at once to stop the descent
        attitude: impulsivity
        next: spiral-dive
endings:
  - id: in-time-for-the-cake
    outcome: safe
    title: In time for the cake
    text: You drive the last 90 miles through low cloud and rain, and miss only the speeches.
  - id: back-in-ten-minutes
    outcome: close-call
    title: Back in ten minutes
    text: The bright patch closes. You scrape back to the runway at 400 feet, shaking.
  - id: talked-down
    outcome: close-call
    title: Talked down
    text: A controller vectors you to clear air. It was the longest 15 minutes of your life.
  - id: spiral-dive
    outcome: accident
    title: Spiral dive
    text: Pulling tightens the turn that you could not feel. The airplane comes out of the cloud too low to recover.
lessons:
  - id: preflight
    text: Before a flight you must know the weather, the fuel needed, the alternatives and your takeoff and landing performance.
    source: {doc: 14 CFR 91, locator: '91.103', keyTerms: [all available information]}
  - id: cloud-clearance
    text: VFR needs the visibility and cloud clearance of the airspace that you are in, all the way.
    source: {doc: 14 CFR 91, locator: '91.155', keyTerms: [Distance from clouds]}
  - id: ask-early
    text: The moment you doubt your position, fuel or weather, you are in an urgency condition. Ask for help then.
    source: {doc: AIM, locator: 6-1-2, keyTerms: [becomes doubtful]}
  - id: authority
    text: The pilot in command has the last word, and may depart from a rule as far as an emergency requires.
    source: {doc: 14 CFR 91, locator: '91.3', keyTerms: [final authority]}
  - id: trust-instruments
    text: 'Recover by the instruments, not by feel. Nose low: reduce power, level the wings, then raise the nose.'
    source: {doc: FAA-H-8083-15B, locator: 7-2, keyTerms: [sensory sensations other than sight]}
