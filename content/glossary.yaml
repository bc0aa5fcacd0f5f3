# Schema: src/content/glossary-schema.ts. English endings are stemmed, so list one form of a word.
equivalents:
  - AGL, above ground level, above the ground
  - MSL, mean sea level
  - ATC, air traffic control
  - PIC, pilot in command
  - SIC, second in command
  - CFI, flight instructor
  - ATP, airline transport pilot
  - VFR, visual flight rules
  - IFR, instrument flight rules
  - IMC, instrument meteorological conditions
  - SVFR, special VFR
  - AOA, angle of attack
  - CG, center of gravity
  - POH, pilot's operating handbook, AFM, RFM, flight manual
  - MEL, minimum equipment list
  - ELT, emergency locator transmitter
  - TFR, temporary flight restriction
  - MOA, military operations area
  - MTR, military training route
  - ADIZ, air defense identification zone
  - CTAF, common traffic advisory frequency
  - ATIS, automatic terminal information service
  - FSS, flight service
  - PIREP, pilot report, pilot weather report
  - TAF, terminal aerodrome forecast, terminal forecast
  - LAHSO, land and hold short
  - VASI, visual approach slope indicator
  - PAPI, precision approach path indicator
  - VSI, vertical speed indicator
  - TAS, true airspeed
  - CAS, calibrated airspeed
  - IAS, indicated airspeed
  - ISA, standard atmosphere
  - ILS, instrument landing system
  - DME, distance measuring equipment
  - CDI, course deviation indicator
  - RAIM, receiver autonomous integrity monitoring
  - WAAS, wide area augmentation system
  - MDA, minimum descent altitude
  - MEA, minimum en route altitude, minimum enroute altitude
  - MOCA, minimum obstruction clearance altitude
  - MEF, maximum elevation figure
  - FAF, final approach fix
  - VDP, visual descent point
  - ODP, obstacle departure procedure
  - SID, standard instrument departure
  - EFC, expect further clearance
  - IPC, instrument proficiency check
  - RVR, runway visual range
  - RVSM, reduced vertical separation minimum
  - ADM, aeronautical decision making
  - CRM, crew resource management
  - SRM, single-pilot resource management
  - CFIT, controlled flight into terrain
  - ETL, effective translational lift
  - LTE, loss of tail rotor effectiveness
  - VRS, vortex ring state, settling with power
  - OGE, out of ground effect
  - OEI, one engine inoperative
  - VLOS, visual line of sight
  - NTSB, National Transportation Safety Board
  - Vmc, minimum control speed
  - Vyse, blue line
  - Vx, best angle of climb
  - Vy, best rate of climb
  - Va, maneuvering speed
  - Vne, never exceed
  - Vno, maximum structural cruise, maximum structural cruising
  - Class A, Class Alpha
  - Class B, Class Bravo
  - Class C, Class Charlie
  - Class D, Class Delta
  - Class E, Class Echo
  - Class G, Class Golf
  - carb, carburetor
  - prop, propeller
  - mag, magneto
  - gyro, gyroscope
  - feet, foot, ft
  - knot, kt, kts
  - pound, lb, lbs
  - hour, hr, hrs
  - statute mile, SM
  - nautical mile, NM
  - visibility, vis, viz
  - maximum, max
  - fuel, avgas
  - airplane, plane, aeroplane
  - helicopter, heli, chopper, rotorcraft
  - drone, UAS, sUAS, unmanned aircraft, small UA, UAV
  - takeoff, take off
  - groundspeed, ground speed
  - glideslope, glide slope
  - crosswind, cross wind, xwind
  - tailwind, tail wind
  - headwind, head wind
  - dew point, dewpoint
  - wind shear, windshear
  - multiengine, multi engine
  - inoperative, inop
  - checkride, practical test, check ride
  - flight review, BFR, biennial flight review
  - increase, raise, rise, go up, goes up, grow
  - decrease, reduce, go down, goes down, lessen
searchSynonyms:
  - speed, airspeed, fast, v speed, velocidad, velocidades
  - fuel, gas, combustible, gasolina
  - reserve, extra fuel, reserva
  - minimum, mins, at least, minimo
  - alcohol, drink, beer, booze, bottle to throttle, cerveza, alcoholica
  - currency, current, recent experience, recent flight experience, recency
  - passenger, pax, friend, pasajero
  - valid, expire, last, good for, duration
  - medical, medical certificate
  - license, certificate, licencia, certificado
  - documents, paperwork, papers, ARROW
  - inoperative, broken, not working, does not work
  - engine failure, engine quits, engine dies, engine out, engine fails, lose the engine, power failure
  - radio failure, lost comms, lost communications, nordo, radio fails, radio dies, communications failure
  - squawk, transponder code, code
  - light gun, light signal
  - oxygen, O2, oxigeno
  - scuba, diving, dive, buceo
  - seat belt, seatbelt, safety belt, lap belt
  - right of way, give way, yield
  - cloud clearance, distance from clouds, from clouds, clear of clouds
  - Class B, bravo, Clase B
  - Class C, charlie, Clase C
  - Class D, delta, Clase D
  - Class E, Clase E
  - Class G, uncontrolled airspace, Clase G
  - nontowered, non towered, untowered, uncontrolled airport, uncontrolled field, without a tower, no tower
  - thunderstorm, storm, tstorm, tormenta
  - ice, icing, hielo, engelamiento
  - wake turbulence, wake, wingtip vortices, vortices
  - spatial disorientation, vertigo, disoriented, disorientation
  - blocked, clogged, plugged, blockage, iced over
  - aft, rearward, tail heavy
  - forward, nose heavy
  - autorotation, auto, autorotate
  - paid, pay, compensation, hire, money
  - split, share, pro rata
  - written, written test, knowledge test
  - endorsement, sign off, signoff, endorse
  - old, age
  - high, height, altitude
  - AD, airworthiness directive
  - DA, decision altitude, decision height, DH
  - ADS-B, adsb
  - 100 hour, hundred hour, 100hr
  - go-around, go around, rejected landing, balked landing
  - hold, holding, holding pattern
  - HV diagram, height velocity, H/V, dead man's curve, dead mans curve
  - ferry permit, special flight permit
  - IMSAFE, I'm safe
  - carbon monoxide, CO poisoning, exhaust fumes
  - temperature, temp
  - report, notify, notification
  - cross-country, xc
  - city, congested area, town
  - stall, perdida
  - glide, planeo
  - airspace, espacio aereo
  - west, westbound
  - east, eastbound
  - heading, course
  - renew, recurrent, renewal
  - crash, accident
  - lighter, less weight, lower weight, weight decreases
  - sign, symptom, recognize, indication
  - tomar, beber, trago
  - low, minimum safe altitude
aircraft:
  bell-206b: { name: Bell 206B, aliases: [bell 206, 206b, jetranger, jet ranger] }
  cessna-152: { name: Cessna 152, aliases: ['152', c152] }
  cessna-162: { name: Cessna 162, aliases: ['162', c162, skycatcher] }
  cessna-172n: { name: Cessna 172N, aliases: ['172', c172, skyhawk, 172n, c172n] }
  cessna-172p: { name: Cessna 172P, aliases: ['172', c172, skyhawk, 172p, c172p] }
  cessna-172s: { name: Cessna 172S, aliases: ['172', c172, skyhawk, 172s, c172s, 172sp] }
  cessna-182t: { name: Cessna 182T, aliases: ['182', c182, 182t, c182t, skylane] }
  diamond-da40d: { name: Diamond DA40 D, aliases: [da40, da 40, da40d] }
  diamond-da42: { name: Diamond DA42, aliases: [da42, da 42, twin star] }
  guimbal-cabri-g2: { name: Guimbal Cabri G2, aliases: [cabri] }
  piper-pa28-161: { name: Piper Warrior II, aliases: [warrior, pa28 161, pa 28 161] }
  piper-pa28-180: { name: Piper Cherokee 180, aliases: [cherokee, pa28 180, pa 28 180] }
  piper-pa28-181: { name: Piper Archer II, aliases: [archer, pa28 181, pa 28 181] }
  piper-pa28r-201: { name: Piper Arrow III, aliases: [piper arrow, arrow iii, pa28r, pa 28r] }
  robinson-r22: { name: Robinson R22, aliases: [r22, r 22] }
  robinson-r44: { name: Robinson R44, aliases: [r44, r 44] }
  robinson-r44-cadet: { name: Robinson R44 Cadet, aliases: [r44 cadet, cadet] }
  robinson-r44-ii: { name: Robinson R44 II, aliases: [r44 ii, raven ii, raven 2] }
  robinson-r66: { name: Robinson R66, aliases: [r66, r 66] }
stopWords:
  en: >
    a about actually again all allowed am an and any anything are as at be been being between but by can cant could d
    define definition deal did difference different do does doesn doing don dont each exactly explain fly flying for from get gets
    getting give go goes going gonna got had happen happens has have having he help hey hi how i if im in into is isn it
    its just kind know like ll long m make makes many may me mean meaning means much must my need needed needs no not of
    ok okay often on one or our please purpose re really remind s say says see should so some someone something stand
    stands affect affects procedure procedures require required requirement requirements requires rule rules technique treat convert calculate handle steps basically still supposed t tell than thanks that the their them then there these they thing things this those to u up use used
    using ve versus vs want was way we were what whats when where which while who why will with work works would you your
  es: >
    a al algo como con cual cuales cuando cuanta cuantas cuanto cuantos de debe debo del diferencia dime donde el ella en
    entre es esta estan este estoy explica explicame favor funciona hace hacer hago hay hola la las le lo los me mi mis
    necesita necesito no o para pasa por porque puede puedo que quien se ser si significa sirve sobre son su sus tener
    tiempo despues tengo tiene un una unas uno unos y yo
