title:
  en: Altitudes, speeds and fuel
  es: Altitudes, velocidades y combustible
notes:
- heading:
    en: Minimum altitudes
    es: Altitudes mínimas
  text:
    en: Always keep enough height for an emergency landing. Stay 1,000 feet above obstacles over towns and 500 feet up elsewhere; over open water or sparse areas, 500 feet from any person, vessel, vehicle or structure. Helicopters may go lower if they cause no hazard.
    es: Conserva siempre altura para un aterrizaje de emergencia. Mantén 1,000 pies sobre obstáculos en poblados y 500 en otras zonas; sobre aguas abiertas o zonas poco pobladas, 500 pies de toda persona, embarcación, vehículo o estructura. Los helicópteros pueden bajar más si no crean peligro.
  source:
    doc: 14 CFR 91
    locator: '91.119'
    keyTerms:
    - congested area
    - helicopter
- heading:
    en: Cruising altitudes
    es: Altitudes de crucero
  text:
    en: Above 3,000 feet AGL, magnetic courses from 0° to 179° use odd thousands plus 500 feet. The rest use even thousands plus 500.
    es: A más de 3,000 pies AGL, los cursos magnéticos de 0° a 179° usan miles impares más 500 pies. Los demás, miles pares más 500.
  source:
    doc: 14 CFR 91
    locator: '91.159'
    keyTerms:
    - magnetic course
- heading:
    en: Fuel reserves
    es: Reservas de combustible
  text:
    en: Under VFR, airplanes need 30 extra minutes by day and 45 at night. Rotorcraft need 20 minutes at any hour.
    es: En VFR, los aviones necesitan 30 minutos extra de día y 45 de noche. Los giroaviones, 20 minutos a cualquier hora.
  source:
    doc: 14 CFR 91
    locator: '91.151'
    keyTerms:
    - 30 minutes
    - 20 minutes
