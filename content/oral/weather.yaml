questions:
  - id: oral-three-kinds-weather-briefing
    acsCodes: [PA.I.C.K1, PH.I.C.K1, IR.I.B.K1, IH.I.B.K1, UA.III.A.K1, CA.I.C.K1, CH.I.C.K1, AI.III.C.K1, HI.III.C.K1, AA.I.C.K1, ATH.I.B]
    source: {doc: FAA-H-8083-25C, locator: 13-5, keyTerms: [standard, abbreviated, outlook]}
    question: Name the three kinds of weather briefing.
    keyPoints:
      - text: A standard briefing gives the full picture.
        phrases: [standard]
      - text: An abbreviated one updates it.
        phrases: [abbreviated]
      - text: An outlook is for a flight 6 or more hours away.
        phrases: [outlook]
    followUp: One is complete, one is an update, and one is for later.
  - id: oral-airmets-sigmets-convective-sigmets
    acsCodes: [PA.I.C.K2g, PH.I.C.K2g, IR.I.B.K2g, IH.I.B.K2g, UA.III.A.K1, CA.I.C.K2g, CH.I.C.K2g, AI.III.C.K2g, HI.III.C.K2g, AA.I.C.K2g, ATH.I.B]
    source: {doc: AIM, locator: 7-1-6, keyTerms: [AIRMET, Convective SIGMET]}
    question: How do AIRMETs, SIGMETs and Convective SIGMETs differ?
    keyPoints:
      - text: AIRMETs cover moderate hazards and low ceilings.
        phrases: [moderate, light aircraft, less severe]
      - text: SIGMETs cover severe hazards.
        phrases: [severe, all aircraft]
      - text: Convective SIGMETs cover thunderstorms.
        phrases: [thunderstorms, storm]
    followUp: How strong is the weather in each, and what is the last one about?
  - id: oral-surface-analysis-chart-differ
    acsCodes: [PA.I.C.K2b, PH.I.C.K2b, IR.I.B.K2b, IH.I.B.K2b, UA.III.A.K4, CA.I.C.K2b, CH.I.C.K2b, AI.III.C.K2b, HI.III.C.K2b, AA.I.C.K2b, ATH.I.B]
    source: {doc: FAA-H-8083-25C, locator: 13-13, keyTerms: [surface analysis chart]}
    question: How does a surface analysis chart differ from a prognostic chart?
    keyPoints:
      - text: The analysis shows observed highs, lows and fronts.
        phrases: [observed, current, actual, now]
      - text: A prognostic chart is a forecast.
        phrases: [forecast, future, predict, expected]
    followUp: Which looks back, and which ahead?
  - id: oral-front
    acsCodes: [PA.I.C.K3e, PH.I.C.K3e, IR.I.B.K3e, IH.I.B.K3e, UA.III.B.K1d, CA.I.C.K3e, CH.I.C.K3e, AI.III.C.K3e, HI.III.C.K3e, AA.I.C.K3e, ATH.I.B]
    source: {doc: FAA-H-8083-25C, locator: 12-18, keyTerms: [front, boundary layer]}
    question: What is a front?
    keyPoints:
      - text: It is the boundary between two different air masses.
        phrases: [air masses, airmass]
    followUp: What does it lie between?
  - id: oral-weather-comes-cold-front
    acsCodes: [PA.I.C.K3e, PH.I.C.K3e, IR.I.B.K3e, IH.I.B.K3e, UA.III.B.K1d, CA.I.C.K3e, CH.I.C.K3e, AI.III.C.K3e, HI.III.C.K3e, AA.I.C.K3e, ATH.I.B]
    source: {doc: FAA-H-8083-25C, locator: 12-20, keyTerms: [cold front, squall line]}
    question: What weather comes with a fast-moving cold front?
    keyPoints:
      - text: Expect a narrow band of showers or storms.
        phrases: [storms, thunderstorm, shower, cumulonimbus]
      - text: Clearing and gusty wind follow.
        phrases: [clearing, gust, gusty, good visibility]
    followUp: What happens as it passes, and afterward?
  - id: oral-weather-comes-warm-front
    acsCodes: [PA.I.C.K3e, PH.I.C.K3e, IR.I.B.K3e, IH.I.B.K3e, UA.III.B.K1d, CA.I.C.K3e, CH.I.C.K3e, AI.III.C.K3e, HI.III.C.K3e, AA.I.C.K3e, ATH.I.B]
    source: {doc: FAA-H-8083-25C, locator: 12-21, keyTerms: [low ceilings]}
    question: What weather comes with a warm front?
    keyPoints:
      - text: Expect low ceilings.
        phrases: [low ceilings, stratus, stratiform, low cloud]
      - text: Expect rain and poor visibility that can linger.
        phrases: [rain, drizzle, poor visibility, fog, precipitation]
    followUp: Tell me about the ceiling, the visibility and the rain.
  - id: oral-rime-ice-clear-ice
    acsCodes: [PA.I.C.K3i, PH.I.C.K3i, IR.I.B.K3i, IH.I.B.K3i, CA.I.C.K3i, CH.I.C.K3i, AI.III.C.K3i, HI.III.C.K3i, AA.I.C.K3i, ATH.I.B]
    source: {doc: FAA-H-8083-28B, locator: 20-2, keyTerms: [Rime ice, Clear ice]}
    question: How do rime ice and clear ice differ?
    keyPoints:
      - text: Rime is rough and milky, from small droplets.
        phrases: [milky, opaque, rough, white, small]
      - text: Clear ice comes from large drops that spread before freezing.
        phrases: [large, big, spread, slowly, glossy]
    followUp: What does rime look like, and which drops make clear ice?
  - id: oral-frost-aircraft-matter
    acsCodes: [PA.I.C.K3k, PH.I.C.K3k, IR.I.B.K3k, IH.I.B.K3k, CA.I.C.K3k, CH.I.C.K3k, AI.III.C.K3k, HI.III.C.K3k, AA.I.C.K3k, ATH.I.B]
    source: {doc: FAA-H-8083-25C, locator: 12-15, keyTerms: [Frost disrupts]}
    question: There is frost on your aircraft. Why does it matter, and what do you do?
    keyPoints:
      - text: It spoils the airflow and cuts lift.
        phrases: [lift, airflow]
      - text: Remove all of it before flight.
        phrases: [remove, clean, deice, off]
    followUp: What does it do to the airflow, and may any stay?
  - id: oral-radiation-fog-form
    acsCodes: [PA.I.C.K3j, PH.I.C.K3j, IR.I.B.K3j, IH.I.B.K3j, CA.I.C.K3j, CH.I.C.K3j, AI.III.C.K3j, HI.III.C.K3j, AA.I.C.K3j, ATH.I.B]
    source: {doc: FAA-H-8083-25C, locator: 12-15, keyTerms: [radiation fog, advection fog]}
    question: When does radiation fog form?
    keyPoints:
      - text: It forms on clear nights.
        phrases: [clear, night]
      - text: The wind is calm.
        phrases: [calm, light wind, not wind, little wind, still]
    followUp: Describe the sky, the wind and the time of day.
  - id: oral-watch-temperature-dew-point
    acsCodes: [PA.I.C.K3d, PH.I.C.K3d, IR.I.B.K3d, IH.I.B.K3d, UA.III.B.K1i, CA.I.C.K3d, CH.I.C.K3d, AI.III.C.K3d, HI.III.C.K3d, AA.I.C.K3d, ATH.I.B]
    source: {doc: FAA-H-8083-25C, locator: 12-13, keyTerms: [dew point]}
    question: Why do you watch the temperature and dew point spread?
    keyPoints:
      - text: When they meet the air is saturated.
        phrases: [saturated, saturation, condense, 100 percent]
      - text: Expect fog or low cloud.
        phrases: [fog, cloud]
    followUp: What is the air when they meet, and what might you see?
  - id: oral-counts-as-ceiling
    acsCodes: [PA.I.C.K3d, PH.I.C.K3d, IR.I.B.K3d, IH.I.B.K3d, UA.III.B.K1j, CA.I.C.K3d, CH.I.C.K3d, AI.III.C.K3d, HI.III.C.K3d, AA.I.C.K3d, ATH.I.B]
    source: {doc: FAA-H-8083-25C, locator: 12-17, keyTerms: [ceiling]}
    question: What counts as a ceiling?
    keyPoints:
      - text: It is the lowest broken layer.
        phrases: [broken]
      - text: An overcast layer or the vertical visibility also counts.
        phrases: [overcast]
    followUp: Which two sky covers count?
  - id: oral-causes-wind
    acsCodes: [PA.I.C.K3c, PH.I.C.K3c, IR.I.B.K3c, IH.I.B.K3c, UA.III.B.K1c, CA.I.C.K3c, CH.I.C.K3c, AI.III.C.K3c, HI.III.C.K3c, AA.I.C.K3c, ATH.I.B]
    source: {doc: FAA-H-8083-25C, locator: 12-3, keyTerms: [uneven heating]}
    question: What causes wind?
    keyPoints:
      - text: The sun heats the ground unevenly.
        phrases: [heats, temperature]
      - text: Air flows because of the resulting pressure differences.
        phrases: [pressure]
    followUp: What does the sun do, and what does that create?
  - id: oral-standard-conditions-sea-level
    acsCodes: [PA.I.C.K3a, PH.I.C.K3a, IR.I.B.K3a, IH.I.B.K3a, UA.III.B.K1c, CA.I.C.K3a, CH.I.C.K3a, AI.III.C.K3a, HI.III.C.K3a, AA.I.C.K3a, ATH.I.B]
    source: {doc: FAA-H-8083-25C, locator: 12-5, keyTerms: ['29.92', 59 °F]}
    question: What are standard conditions at sea level?
    keyPoints:
      - text: The temperature is 15 °C.
        phrases: ['15', '59']
      - text: The pressure is 29.92 inches of mercury.
        phrases: ['29.92', '2992', '1013', '1013.2']
    followUp: Give me the temperature and the pressure.
  - id: oral-air-move-around-low
    acsCodes: [PA.I.C.K3e, PH.I.C.K3e, IR.I.B.K3e, IH.I.B.K3e, UA.III.B.K1b, CA.I.C.K3e, CH.I.C.K3e, AI.III.C.K3e, HI.III.C.K3e, AA.I.C.K3e, ATH.I.B]
    source: {doc: FAA-H-8083-25C, locator: 12-7, keyTerms: [clockwise, descending air]}
    question: How does air move around a low in the Northern Hemisphere, and what weather does it bring?
    keyPoints:
      - text: It turns counterclockwise.
        phrases: [counterclockwise, counter clockwise, anticlockwise]
      - text: It rises and brings clouds.
        phrases: [clouds, bad, poor, rain, precipitation, storm, increase]
    followUp: Which way does it turn, and does it rise or sink?
  - id: oral-weather-goes-unstable-air
    acsCodes: [PA.I.C.K3a, PH.I.C.K3a, IR.I.B.K3a, IH.I.B.K3a, UA.III.B.K1c, CA.I.C.K3a, CH.I.C.K3a, AI.III.C.K3a, HI.III.C.K3a, AA.I.C.K3a, ATH.I.B]
    source: {doc: FAA-H-8083-25C, locator: 12-18, keyTerms: [unstable air mass, stable air mass]}
    question: What weather goes with unstable air?
    keyPoints:
      - text: Expect cumulus clouds and showers.
        phrases: [cumulus, cumuliform, shower, thunderstorm]
      - text: The air is turbulent.
        phrases: [turbulent, turbulence, bumpy, rough]
      - text: The visibility is good.
        phrases: [visibility good, visibility great]
    followUp: Tell me about the clouds, the ride and the visibility.
  - id: oral-average-temperature-lapse-rate
    acsCodes: [PA.I.C.K3c, PH.I.C.K3c, IR.I.B.K3c, IH.I.B.K3c, UA.III.B.K1c, CA.I.C.K3c, CH.I.C.K3c, AI.III.C.K3c, HI.III.C.K3c, AA.I.C.K3c, ATH.I.B]
    source: {doc: FAA-H-8083-25C, locator: 12-13, keyTerms: [lapse rate]}
    question: What is the average temperature lapse rate?
    keyPoints:
      - text: The air is about 2 °C colder for each 1,000 feet.
        phrases: ['2', '3.5']
    followUp: How many degrees for each thousand feet?
  - id: oral-temperature-inversion-bring
    acsCodes: [PA.I.C.K3c, PH.I.C.K3c, IR.I.B.K3c, IH.I.B.K3c, UA.III.B.K1c, CA.I.C.K3c, CH.I.C.K3c, AI.III.C.K3c, HI.III.C.K3c, AA.I.C.K3c, ATH.I.B]
    source: {doc: FAA-H-8083-25C, locator: 12-13, keyTerms: [temperature inversion]}
    question: What is a temperature inversion, and what does it bring?
    keyPoints:
      - text: Temperature rises with height.
        phrases: [rises, warmer, warm above]
      - text: It traps haze, smoke and fog.
        phrases: [haze, fog, smoke, poor visibility, pollution]
    followUp: What does temperature do with height, and what gets trapped?
  - id: oral-three-things-thunderstorm-need
    acsCodes: [PA.I.C.K3h, PH.I.C.K3h, IR.I.B.K3h, IH.I.B.K3h, CA.I.C.K3h, CH.I.C.K3h, AI.III.C.K3h, HI.III.C.K3h, AA.I.C.K3h, ATH.I.B]
    source: {doc: FAA-H-8083-25C, locator: 12-23, keyTerms: [unstable lapse rate, lifting action]}
    question: What three things does a thunderstorm need?
    keyPoints:
      - text: It needs moisture.
        phrases: [moisture, water, humidity, moist]
      - text: It needs unstable air.
        phrases: [unstable, instability]
      - text: It needs something to lift that air.
        phrases: [lift, updraft]
    followUp: Think about water, the lapse rate and a trigger.
  - id: oral-stages-thunderstorm
    acsCodes: [PA.I.C.K3h, PH.I.C.K3h, IR.I.B.K3h, IH.I.B.K3h, CA.I.C.K3h, CH.I.C.K3h, AI.III.C.K3h, HI.III.C.K3h, AA.I.C.K3h, ATH.I.B]
    source: {doc: FAA-H-8083-25C, locator: 12-22, keyTerms: [cumulus stage, mature stage, dissipating stage]}
    question: Name the stages of a thunderstorm.
    keyPoints:
      - text: Updrafts build the cumulus stage.
        phrases: [cumulus, developing]
      - text: Rain marks the mature stage, the most violent.
        phrases: [mature]
      - text: Downdrafts take over in the dissipating stage.
        phrases: [dissipating, dissipation]
    followUp: It builds, peaks and dies. What is each stage called?
  - id: oral-far-stay-severe-thunderstorm
    acsCodes: [PA.I.C.R1c, PH.I.C.R1c, IR.I.B.R1c, IH.I.B.R1c, CA.I.C.R1c, CH.I.C.R1c, AI.III.C.R1c, HI.III.C.R1c, AA.I.C.R1b, ATH.I.B]
    source: {doc: AIM, locator: 7-1-27, keyTerms: [20 miles, NEXRAD]}
    question: How far do you stay from a severe thunderstorm?
    keyPoints:
      - text: Keep at least 20 miles away, and never fly under it.
        phrases: ['20']
    followUp: Give me the distance in miles.
  - id: oral-area-period-taf-cover
    acsCodes: [PA.I.C.K2c, PH.I.C.K2c, IR.I.B.K2c, IH.I.B.K2c, UA.III.A.K3, CA.I.C.K2c, CH.I.C.K2c, AI.III.C.K2c, HI.III.C.K2c, AA.I.C.K2c, ATH.I.B]
    source: {doc: FAA-H-8083-25C, locator: 13-9, keyTerms: [five statute mile radius]}
    question: What area and period does a TAF cover?
    keyPoints:
      - text: It covers 5 statute miles around the airport.
        phrases: ['5']
      - text: It is valid for 24 or 30 hours.
        phrases: ['24', '30']
    followUp: Give me the radius and the hours.
  - id: oral-fm-tempo-mean-taf
    acsCodes: [PA.I.C.K2c, PH.I.C.K2c, IR.I.B.K2c, IH.I.B.K2c, UA.III.A.K3, CA.I.C.K2c, CH.I.C.K2c, AI.III.C.K2c, HI.III.C.K2c, AA.I.C.K2c, ATH.I.B]
    source: {doc: FAA-H-8083-25C, locator: 13-9, keyTerms: [TEMPO, PROB30]}
    question: What do FM and TEMPO mean in a TAF?
    keyPoints:
      - text: FM starts new prevailing conditions from that time.
        phrases: [from, rapid, permanent, lasting]
      - text: TEMPO marks temporary spells of under an hour.
        phrases: [temporary, short, brief, temporarily]
    followUp: Which change lasts, and which does not?
  - id: oral-9900-mean-winds-aloft
    acsCodes: [PA.I.C.K2e, PH.I.C.K2e, IR.I.B.K2e, IH.I.B.K2e, CA.I.C.K2e, CH.I.C.K2e, AI.III.C.K2e, HI.III.C.K2e, AA.I.C.K2e, ATH.I.B]
    source: {doc: FAA-H-8083-25C, locator: 13-13, keyTerms: [true north, '9900']}
    question: What does 9900 mean in a winds aloft forecast?
    keyPoints:
      - text: The wind is light and variable.
        phrases: [light variable, calm]
    followUp: How strong is the wind, and from where?
  - id: oral-metar-north-wind-given
    acsCodes: [PA.I.C.K2a, PH.I.C.K2a, IR.I.B.K2a, IH.I.B.K2a, UA.III.A.K2, CA.I.C.K2a, CH.I.C.K2a, AI.III.C.K2a, HI.III.C.K2a, AA.I.C.K2a, ATH.I.B]
    source: {doc: FAA-H-8083-25C, locator: 13-6, keyTerms: [METAR, true wind]}
    question: In a METAR, which north is the wind given from, and in what unit?
    keyPoints:
      - text: The direction is from true north.
        phrases: ['true']
      - text: The speed is in knots.
        phrases: [knots]
    followUp: Is it true or magnetic? Knots or miles per hour?
  - id: oral-decode-br-ovc008
    acsCodes: [PA.I.C.K2a, PH.I.C.K2a, IR.I.B.K2a, IH.I.B.K2a, UA.III.A.K2, CA.I.C.K2a, CH.I.C.K2a, AI.III.C.K2a, HI.III.C.K2a, AA.I.C.K2a, ATH.I.B]
    source: {doc: FAA-H-8083-25C, locator: 13-7, keyTerms: [hundreds of feet AGL, BR Mist]}
    question: Decode BR and OVC008 for me.
    keyPoints:
      - text: BR is mist.
        phrases: [mist]
      - text: The sky is overcast at 800 feet above the ground.
        phrases: ['800']
    followUp: What is the obscuration, and how high is the layer?
  - id: oral-pirep-good
    acsCodes: [PA.I.C.K2a, PH.I.C.K2a, IR.I.B.K2a, IH.I.B.K2a, CA.I.C.K2a, CH.I.C.K2a, AI.III.C.K2a, HI.III.C.K2a, AA.I.C.K2a, ATH.I.B]
    source: {doc: FAA-H-8083-25C, locator: 13-8, keyTerms: [PIREPs]}
    question: What is a PIREP good for?
    keyPoints:
      - text: It tells what a pilot actually met aloft.
        phrases: [actually, real, observed, firsthand, encountered, in flight]
      - text: It can give cloud tops, ice and turbulence.
        phrases: [turbulence, ice, icing, tops]
    followUp: Who makes it, and what can it tell you that a station cannot?
  - id: oral-meet-fly-microburst
    acsCodes: [PA.I.C.K3b, PH.I.C.K3b, IR.I.B.K3b, IH.I.B.K3b, CA.I.C.K3b, CH.I.C.K3b, AI.III.C.K3b, HI.III.C.K3b, AA.I.C.K3b, ATH.I.B]
    source: {doc: FAA-H-8083-25C, locator: 12-11, keyTerms: [Wind shear, microburst]}
    question: What do you meet when you fly through a microburst?
    keyPoints:
      - text: First comes a headwind.
        phrases: [headwind]
      - text: Then comes a strong downdraft.
        phrases: [downdraft, down draft, sink]
      - text: Then comes a tailwind.
        phrases: [tailwind]
    followUp: There are three phases. Take them in order.
  - id: oral-where-danger-wind-crosses
    acsCodes: [PA.I.C.K3b, PH.I.C.K3b, IR.I.B.K3b, IH.I.B.K3b, CA.I.C.K3b, CH.I.C.K3b, AI.III.C.K3b, HI.III.C.K3b, AA.I.C.K3b, ATH.I.B]
    source: {doc: FAA-H-8083-25C, locator: 12-10, keyTerms: [leeward side]}
    question: Where is the danger when wind crosses a ridge?
    keyPoints:
      - text: The danger is on the lee side.
        phrases: [lee, leeward, downwind]
      - text: Expect downdrafts and turbulence.
        phrases: [downdrafts, turbulence, rotor, sink]
    followUp: Which side, and what is the air doing there?
