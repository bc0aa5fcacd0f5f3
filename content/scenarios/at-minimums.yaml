title: At minimums
summary: Fog is settling on your home airport.
track: instrument
order: 160
aircraft: single
terrain: airport
icon: airplane-arrival
attitude: macho
decisions:
  - id: step-1
    situation: {enduranceMin: 200, sky: overcast, weather: 'Forecast 600 ft, 2 SM', daylightMin: 90}
    prompt: Your destination is forecast at 600 feet and 2 miles. The nearest solid alternate is 40 minutes beyond it.
    lesson: alternate
    choices:
      - text: File the alternate and top off the tanks
        next: step-2a
      - text: Save the fuel weight. The alternate rule is overcautious at 600 feet
        attitude: anti-authority
        next: step-2b
  - id: step-2a
    situation: {enduranceMin: 115, sky: fog, weather: '200 ft, 1/2 SM', daylightMin: 10}
    prompt: On the ILS you reach decision altitude and see only gray.
    lesson: minimums
    choices:
      - text: Fly the missed approach
        next: step-3a
      - text: You fly a tight ILS. Ease 50 feet lower, then try again
        attitude: macho
        next: step-3b
  - id: step-2b
    situation: {enduranceMin: 100, sky: fog, weather: '200 ft, 1/2 SM', daylightMin: 10}
    prompt: At decision altitude you see nothing, and go around. The airplane behind you misses too.
    lesson: ifr-fuel
    choices:
      - text: Divert while you have the fuel
        next: step-3a
      - text: Ask for another try. You can fly it more precisely
        attitude: macho
        next: step-3b
  - id: step-3a
    situation: {enduranceMin: 90, sky: fog, weather: '100 ft, 1/4 SM', daylightMin: 0}
    prompt: As you climb away, you glimpse the runway lights straight down. The weather is now below minimums.
    lesson: minimums
    choices:
      - text: Continue to the better airport
        next: step-4a
      - text: Turn back for the runway while it is in sight
        attitude: impulsivity
        next: step-4b
  - id: step-3b
    situation: {enduranceMin: 70, sky: fog, weather: '100 ft, 1/4 SM', daylightMin: -15}
    prompt: The fog has thickened. You have just enough fuel to reach better weather.
    lesson: ifr-fuel
    choices:
      - text: Divert now
        next: step-4a
      - text: The fog may be there too by now. Try once more here
        attitude: resignation
        next: step-4b
  - id: step-4a
    situation: {enduranceMin: 45, sky: overcast, weather: '1,500 ft, 6 SM', daylightMin: -50}
    prompt: Near the other airport, ATC gives you a 40-minute hold for traffic.
    lesson: low-fuel
    choices:
      - text: Declare an emergency and give your fuel in minutes
        next: number-one-for-the-approach
      - text: Take the hold. ATC sets the sequence
        attitude: resignation
        next: running-on-fumes
  - id: step-4b
    situation: {enduranceMin: 55, sky: fog, weather: '100 ft, 1/4 SM', daylightMin: -30}
    prompt: You are at minimums again. There is a glow ahead, but nothing that you can identify.
    lesson: minimums
    choices:
      - text: Go missed, declare and take vectors to better weather
        next: ten-minutes-of-fuel
      - text: Hold the needles centered, as you know you can, down to the glow
        attitude: macho
        next: the-wrong-lights
endings:
  - id: number-one-for-the-approach
    outcome: safe
    title: Number one for the approach
    text: ATC brings you straight in. Your car is elsewhere, but you are on the ground.
  - id: running-on-fumes
    outcome: close-call
    title: Running on fumes
    text: The engine coughs as you turn off the runway.
  - id: ten-minutes-of-fuel
    outcome: close-call
    title: Ten minutes of fuel
    text: You break out at the other airport with the gauges on empty.
  - id: the-wrong-lights
    outcome: accident
    title: The wrong lights
    text: The glow was a parking lot half a mile short.
lessons:
  - id: alternate
    text: An airplane needs an alternate unless the forecast is at least 2,000 feet and 3 miles for an hour either side of arrival.
    source: {doc: 14 CFR 91, locator: '91.169', keyTerms: ['2,000 feet above the airport elevation']}
  - id: minimums
    text: Go below DA or MDA only with the required visibility, a runway reference in sight and a normal descent.
    source: {doc: 14 CFR 91, locator: '91.175', keyTerms: [distinctly visible]}
  - id: ifr-fuel
    text: In IFR conditions, carry fuel for the destination, any required alternate, and 45 minutes more.
    source: {doc: 14 CFR 91, locator: '91.167', keyTerms: [45 minutes]}
  - id: low-fuel
    text: Saying "minimum fuel" gets no priority. If you need priority, declare an emergency and give your fuel in minutes.
    source: {doc: AIM, locator: 5-5-15, keyTerms: [traffic priority]}
