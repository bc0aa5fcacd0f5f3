title: Headwind home
summary: The wind is stronger than forecast and the fuel stop is a nuisance.
track: airplane
order: 20
aircraft: single
terrain: plains
icon: fuel-pump
attitude: invulnerability
decisions:
  - id: step-1
    situation: {enduranceMin: 170, sky: clear, weather: 'Clear, 15 kt headwind', daylightMin: 190}
    prompt: The trip home should take 2 hours 15 minutes. The fuel truck is busy for another half hour, and the headwind is forecast to build.
    lesson: fuel-reserve
    choices:
      - text: Plan a fuel stop halfway
        next: step-2a
      - text: Go nonstop. The plan still shows 35 minutes spare
        attitude: invulnerability
        next: step-2b
  - id: step-2a
    situation: {enduranceMin: 115, sky: scattered, weather: 25 kt headwind, daylightMin: 135}
    prompt: Your groundspeed is 12 knots below plan. The stop is just ahead, but its fuel is a dollar a gallon dearer.
    lesson: fuel-reserve
    choices:
      - text: Land as planned
        next: step-3a
      - text: Skip it. There will be cheaper fuel further on
        attitude: impulsivity
        next: step-3b
  - id: step-2b
    situation: {enduranceMin: 105, sky: scattered, weather: 25 kt headwind, daylightMin: 125}
    prompt: The GPS says 95 minutes to go. An airport with fuel is 5 miles to your left.
    lesson: fuel-reserve
    choices:
      - text: Divert for fuel
        next: step-3a
      - text: Lean carefully and slow down. You know how to stretch a tank
        attitude: macho
        next: step-3b
  - id: step-3a
    situation: {enduranceMin: 95, sky: scattered, weather: 25 kt headwind, daylightMin: 105}
    prompt: On the ground, the pump rejects your card. The attendant can be here in 40 minutes.
    lesson: fuel-reserve
    choices:
      - text: Wait for the attendant
        next: step-4a
      - text: Leave now. The reserve rule is padded for a short leg
        attitude: anti-authority
        next: step-4b
  - id: step-3b
    situation: {enduranceMin: 45, sky: scattered, weather: 30 kt headwind, daylightMin: 65}
    prompt: The gauges are near empty and home is 45 minutes away. Center asks how it is going.
    lesson: ask-early
    choices:
      - text: Explain, and take vectors to the nearest fuel
        next: step-4a
      - text: Say "fine". Center cannot change the wind
        attitude: resignation
        next: step-4b
  - id: step-4a
    situation: {enduranceMin: 270, sky: clear, weather: 'Clear, wind easing', daylightMin: 30}
    prompt: With full tanks you will now land 70 minutes after sunset. Your friend is aboard, and your last night landing was five months ago.
    lesson: night-currency
    choices:
      - text: Stay the night
        next: breakfast-at-home
      - text: Go. It is only ten minutes past the cutoff
        attitude: anti-authority
        next: a-hard-arrival
  - id: step-4b
    situation: {enduranceMin: 8, sky: scattered, weather: 30 kt headwind, daylightMin: 15}
    prompt: The engine surges. Home is 14 miles away, past a town. A farm strip is below you.
    lesson: low-fuel
    choices:
      - text: Declare an emergency and land on the strip
        next: two-gallons-left
      - text: Report minimum fuel and continue. The gauges always read low
        attitude: invulnerability
        next: silence-over-town
endings:
  - id: breakfast-at-home
    outcome: safe
    title: Breakfast at home
    text: You fly the last leg in smooth morning air with full tanks.
  - id: a-hard-arrival
    outcome: violation
    title: A hard arrival
    text: You flare late in the dark and bounce twice. You were not current to carry your friend.
  - id: two-gallons-left
    outcome: close-call
    title: Two gallons left
    text: You land under power. The dipstick comes out almost dry.
  - id: silence-over-town
    outcome: accident
    title: Silence over town
    text: The engine stops six miles short, with only streets to land on.
lessons:
  - id: fuel-reserve
    text: An airplane must start a VFR flight with 30 minutes of reserve by day and 45 at night, allowing for the wind.
    source: {doc: 14 CFR 91, locator: '91.151', keyTerms: [30 minutes, 45 minutes]}
  - id: ask-early
    text: The moment you doubt your position, fuel or weather, you are in an urgency condition. Ask for help then.
    source: {doc: AIM, locator: 6-1-2, keyTerms: [becomes doubtful]}
  - id: night-currency
    text: To carry people later than an hour after sunset, you need three night takeoffs and full-stop landings in the last 90 days.
    source: {doc: 14 CFR 61, locator: '61.57', keyTerms: [to a full stop]}
  - id: low-fuel
    text: Saying "minimum fuel" gets no priority. If you need priority, declare an emergency and give your fuel in minutes.
    source: {doc: AIM, locator: 5-5-15, keyTerms: [traffic priority]}
