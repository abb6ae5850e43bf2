- id: GB
  countryName: United Kingdom
  emergencyNumber: '999'
  crisisLineName: Samaritans
  crisisNumber: '116 123'
  sources:
    - 'South Western Ambulance Service NHS Foundation Trust: When to call 999. https://www.swast.nhs.uk/when-to-call-999'
    - 'Samaritans: Contact a Samaritan. https://www.samaritans.org/how-we-can-help/contact-samaritan/'

- id: IE
  countryName: Ireland
  emergencyNumber: '112'
  crisisLineName: Samaritans
  crisisNumber: '116 123'
  sources:
    - 'Health Service Executive: When to call 112 or 999. https://www2.hse.ie/emergencies/when-to-call-112-or-999/'
    - 'Samaritans: Contact a Samaritan. https://www.samaritans.org/how-we-can-help/contact-samaritan/'

- id: US
  countryName: United States
  emergencyNumber: '911'
  crisisLineName: 988 Suicide & Crisis Lifeline
  crisisNumber: '988'
  sources:
    - 'Wyoming Department of Health: 988 Suicide & Crisis Lifeline. https://health.wyo.gov/publichealth/prevention/wivpp/suicide-prevention/988-suicide-crisis-lifeline'
    - '988 Suicide & Crisis Lifeline: The Lifeline and 988. https://988lifeline.org/current-events/the-lifeline-and-988/'

- id: CA
  countryName: Canada
  emergencyNumber: '911'
  crisisLineName: 9-8-8 Suicide Crisis Helpline
  crisisNumber: '988'
  sources:
    - 'York Regional Police: When to call 9-1-1. https://www.yrp.ca/en/crime-prevention/When-to-Call-9-1-1.asp'
    - 'Canadian Radio-television and Telecommunications Commission: Telecom Regulatory Policy 2022-234, introduction of 9-8-8. https://crtc.gc.ca/eng/archive/2022/2022-234.htm'

- id: AU
  countryName: Australia
  emergencyNumber: '000'
  crisisLineName: Lifeline
  crisisNumber: '13 11 14'
  sources:
    - 'Lifeline Harbour to Hawkesbury: Frequently asked questions. https://lifelineh2h.org.au/get-help/telephone-crisis-support/faqs/'

- id: NZ
  countryName: New Zealand
  emergencyNumber: '111'
  crisisLineName: Need to talk?
  crisisNumber: '1737'
  sources:
    - 'New Zealand Government: 111 emergency service. https://www.govt.nz/browse/crime-and-justice/crimes-and-emergencies/111-emergency-service/'
    - 'Mental Health Foundation of New Zealand: Mental health supports and services. https://www.mentalhealth.org.nz/get-help/getting-through-together/having-a-hard-time-getting-through/mental-health-supports-and-services/'

- id: DE
  countryName: Germany
  emergencyNumber: '112'
  crisisLineName: TelefonSeelsorge
  crisisNumber: '0800 111 0 111'
  sources:
    - 'evangelisch.de: Bei Anruf Seelsorge. https://www.evangelisch.de/inhalte/136401/18-07-2016/deutsche-telefonseelsorge-besteht-seit-60-jahren'
    - 'Bundesministerium für Gesundheit: Nummern für den Notfall. https://gesund.bund.de/notfallnummern'

- id: AT
  countryName: Austria
  emergencyNumber: '144'
  crisisLineName: Telefonseelsorge
  crisisNumber: '142'
  sources:
    - 'RTR: Notrufe. https://rtr.at/TKP/was_wir_tun/telekommunikation/konsumentenservice/information/informationen_fuer_konsumenten/TKKS_Notrufe.de.html'

- id: CH
  countryName: Switzerland
  emergencyNumber: '144'
  crisisLineName: Die Dargebotene Hand
  crisisNumber: '143'
  sources:
    - 'Stadt Zürich: Notruf 144. https://stadt-zuerich.ch/web/de/stadtleben/notfall/notrufe/notruf-144.html'
    - 'Bundesamt für Gesundheit: Die Dargebotene Hand Tel 143. https://www.bag-blueprint.ch/die-dargebotene-hand-tel-143'
