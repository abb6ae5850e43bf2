- id: GB
  countryName: United Kingdom
  emergencyNumber: '999'
  crisisLineName: Samaritans
  crisisNumber: '116 123'
  sources:
    - 'Hertfordshire Partnership University NHS Foundation Trust: Don’t struggle alone. https://www.hpft.nhs.uk/news/don-t-struggle-alone-change-the-narrative-on-suicide/'

- id: IE
  countryName: Ireland
  emergencyNumber: '112'
  crisisLineName: Samaritans
  crisisNumber: '116 123'
  sources:
    - 'Health Service Executive: When to call 112 or 999. https://www2.hse.ie/emergencies/when-to-call-112-or-999/'
    - 'Irish Examiner: Samaritans answer 2.9m calls since 2014. https://www.irishexaminer.com/breakingnews/ireland/samaritans-answer-29m-calls-since-2014-charity-to-play-crucial-role-in-new-mental-help-phone-service-914684.html'

- id: US
  countryName: United States
  emergencyNumber: '911'
  crisisLineName: 988 Suicide & Crisis Lifeline
  crisisNumber: '988'
  sources:
    - 'Hillsborough County: National crisis help line. https://hcfl.gov/residents/parks-and-leisure/mindful-mondays/national-crisis-help-line'
    - 'MSD Manual: Selbstmordverhalten. https://www.msdmanuals.com/de/heim/kurzinformationen-psychische-gesundheitsst%C3%B6rungen/selbstmordverhalten-und-selbstverletzung/selbstmordverhalten'

- id: CA
  countryName: Canada
  emergencyNumber: '911'
  crisisLineName: 9-8-8 Suicide Crisis Helpline
  crisisNumber: '988'
  sources:
    - 'Canadian Mental Health Association, Saskatoon: 9-8-8. https://cmhasaskatoon.ca/9-8-8/'
    - 'Life Unscripted: 9-8-8, a new Canada-wide suicide help line. https://lifeunscripted.ca/9-8-8-a-new-canada-wide-suicide-help-line/'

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
    - 'progress.guide: Germany, suicide prevention crisis lines. https://progress.guide/?p=12492'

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
