import type { Role } from './roles';
import type { FileUnit } from './units';

export interface Term {
  role: Role;
  /** The default unit if the file states none. `mass` means the unit of the weight column. */
  unit?: FileUnit | 'mass';
  /** The term applies only if another column has one of these roles. */
  requiresAnyOf?: readonly Role[];
  names: string;
}

const foodDiaryRoles = ['food', 'meal', 'carbsG'] as const;

/**
 * The heading vocabulary. Matching ignores case, accents, spacing, units and filler words. For a name that is
 * listed twice, the first term that matches the unit and the table is used.
 */
export const terms: readonly Term[] = [
  {
    role: 'date',
    names: `date|day|date time|time date|timestamp|timestamp unix|unix time|epoch|when
      time measurement|measurement time|measure time|measured|measured time|recorded|taken|logged|calendar date
      measurement date|date measurement|measure date|measurement date time|record time|record date|date taken
      date recorded|reading date|date sleep|sleep date|day time|formatted timestamp|iso time
      datum|tag|datum zeit|datum uhrzeit|messdatum|zeitpunkt|messzeit|messzeitpunkt|zeit messung|zeitpunkt messung
      zeitstempel|jour|date heure|date mesure|heure mesure|horodatage|fecha|fecha hora|fecha medición|hora medición
      tiempo medición|data|data ora|data hora|data misurazione|ora misurazione|data medição|data pomiaru|giorno
      datum tijd|meetdatum|dato|dag|päivämäärä|pvm|tarih|дата|дата время|ημερομηνία
      測定日|測定日時|日付|日時|年月日|日期|测量日期|測量日期|量測日期|测量时间|測量時間|날짜|측정일|측정 일시`,
  },
  {
    role: 'time',
    names: `time|time day|clock|uhrzeit|zeit|heure|temps|hora|tiempo|ora|orario|horário|tempo|tijd|tijdstip|tid
      klockslag|tidspunkt|aika|godzina|czas|čas|idő|időpont|saat|время|ώρα|時刻|時間|測定時刻|时间|시간`,
  },
  { role: 'year', requiresAnyOf: ['date'], names: 'year|jahr|année|año|anno|jaar|år|rok|год|年' },
  { role: 'month', requiresAnyOf: ['year'], names: 'month|monat|mois|mes|mese|maand|månad|miesiąc|месяц|月' },
  {
    role: 'start',
    names: `start|from|start time|start date|begin|bedtime|bedtime start|sleep start|von|beginn|startzeit|début|de
      desde|inicio|van|da|inizio|sleep start timestamp`,
  },
  {
    role: 'end',
    names: `end|to|stop|finish|end time|end date|bedtime end|sleep end|sleep end timestamp|bis|ende|endzeit|fin|à
      hasta|tot|fine`,
  },
  {
    role: 'zone',
    names: `time zone|tz|offset|time offset|zeitzone|fuseau horaire|zona horaria|fuso orario|fuso horário|tijdzone
      tidszon|strefa czasowa|часовой пояс|タイムゾーン|时区|時區|시간대`,
  },
  {
    role: 'systolic',
    names: `sys|syst|systolic|systole|sbp|upper|top|systolisch|systolischer|systolique|pas|tas|sistólica|sistolico|sis
      bovendruk|systolische|systolisk|systoliskt|systolinen|yläpaine|skurczowe|systolický|szisztolés|sistolik
      систолическое|верхнее|сад|最高血圧|収縮期血圧|収縮期|最高|收缩压|收縮壓|高压|수축기|수축기 혈압|최고 혈압`,
    requiresAnyOf: ['diastolic'],
  },
  { role: 'systolic', names: 'sys|systolic' },
  { role: 'systolic', requiresAnyOf: ['pulse'], names: 'high|alta|máxima|massima|oberer|oben' },
  { role: 'diastolic', requiresAnyOf: ['pulse'], names: 'low|baja|mínima|unterer|unten' },
  // Pulse pressure is systolic minus diastolic. Without this term it would match `pulse`.
  { role: 'ignored', names: 'pulse pressure|puls druck|presión pulso|pressão pulso|pressione polso' },
  {
    role: 'diastolic',
    names: `dia|diast|diastolic|diastole|dbp|lower|bottom|diastolisch|diastolischer|diastolique|pad|tad|diastólica
      diastolico|onderdruk|diastolische|diastolisk|diastoliskt|diastolinen|alapaine|rozkurczowe|diastolický
      diasztolés|diyastolik|диастолическое|нижнее|дад|最低血圧|拡張期血圧|拡張期|最低|舒张压|舒張壓|低压|이완기
      이완기 혈압|최저 혈압`,
  },
  {
    role: 'pressure',
    names: `blood pressure|bp|pressure|sys dia|systolic diastolic|blutdruck|rr|tension|tension artérielle
      pression artérielle|presión|presión arterial|tensión arterial|pressione|pressione arteriosa|pressão arterial
      bloeddruk|blodtryck|blodtrykk|blodtryk|verenpaine|ciśnienie|давление|血圧|血压|血壓|혈압`,
  },
  {
    role: 'pulse',
    names: `pulse|pul|pulse rate|puls|pouls|pulso|pulsaciones|pulsazioni|polso|battiti|battito|pulsação|pols|pulssi
      syke|tętno|tep|pulzus|nabız|пульс|脈拍|脈拍数|脉搏|脈搏|맥박|맥박수`,
  },
  {
    role: 'heartRate',
    names: `heart rate|hr|heartbeat|beats per minute|herzfrequenz|herzschlag|hf|fréquence cardiaque|rythme cardiaque|fc
      frecuencia cardíaca|ritmo cardíaco|frequenza cardiaca|frequência cardíaca|hartslag|hjärtfrekvens|чсс|心拍数|心率|심박수
      raw hr hr|raw tracker hr`,
  },
  {
    role: 'restingHr',
    names: `resting heart rate|resting hr|rhr|resting pulse|resting|ruhepuls|ruheherzfrequenz|fréquence cardiaque repos
      fc repos|frecuencia cardíaca reposo|rusthartslag|vilopuls|安静時心拍数|静息心率
      pulse resting|heart rate resting|hr resting|average resting heart rate`,
  },
  { role: 'hrRecovery', names: 'heart rate recovery|heart rate recovery one minute' },
  { role: 'grams', requiresAnyOf: ['food'], names: 'amount|amount eaten|weight|menge|quantité|cantidad' },
  {
    role: 'weight',
    names: `weight|body weight|body mass|wt|weigh|weight recorded|actual weight|scale weight|average weight|gewicht
      körpergewicht|poids|peso|peso corporal|peso corporeo|vikt|vekt|vægt|paino|waga|masa ciała|hmotnost|váha|súly
      testsúly|ağırlık|greutate|вес|вага|βάρος|体重|體重|체중|몸무게|current weight|weight body mass`,
  },
  {
    role: 'fatG',
    requiresAnyOf: foodDiaryRoles,
    names: 'fat|fats|total fat|fat in food|fett|lipides|grasa|grasas|grassi|vet|脂質',
  },
  {
    role: 'fat',
    names: `fat|body fat|bf|fat rate|body fat rate|fat ratio|fett|körperfett|fettanteil|körperfettanteil|graisse
      graisse corporelle|taux graisse|grasa|grasa corporal|grasso|grasso corporeo|gordura|gordura corporal|vet
      lichaamsvet|vetpercentage|kroppsfett|kropsfedt|rasva|tłuszcz|tkanka tłuszczowa|жир|体脂肪|体脂肪率|體脂肪
      體脂肪率|体脂率|脂肪率|체지방|체지방률|gras`,
  },
  // French, Italian and Portuguese apps also use these for a percentage, so they have no default unit.
  { role: 'fat', names: 'masse grasse|masse graisseuse|massa grassa|massa gorda' },
  {
    role: 'fat',
    unit: 'mass',
    names:
      'fat mass|body fat mass|fettmasse|körperfettmasse|masa grasa|vetmassa|fettmassa|体脂肪量|脂肪量|체지방량',
  },
  {
    role: 'muscle',
    names: `muscle|muscles|muskel|muskeln|muskelanteil|músculo|músculos|muscolo|muscoli|spier|spieren|muskler|mięśnie
      мышцы|筋肉|筋肉率|肌肉率`,
  },
  {
    role: 'skeletalMuscle',
    names: `skeletal muscle|skeletal muscles|skeletal muscle rate|skelettmuskel|skelettmuskeln|skelettmuskulatur
      muscle squelettique|muscles squelettiques|músculo esquelético|muscolo scheletrico|muscoli scheletrici
      skeletspier|skeletspieren|骨格筋|骨格筋率|骨骼肌|骨骼肌率|골격근|골격근률`,
  },
  {
    role: 'skeletalMuscle',
    unit: 'mass',
    names: `skeletal muscle mass|skeleton muscle mass|skelettmuskelmasse|masse musculaire squelettique
      masa muscular esquelética|masa musculoesquelética|massa muscolare scheletrica|massa muscular esquelética
      skeletspiermassa|skelettmuskelmassa|骨格筋量|골격근량`,
  },
  {
    role: 'totalMuscle',
    unit: 'mass',
    names: `muscle mass|total muscle|muscle rate|muskelmasse|masse musculaire|masa muscular|massa muscolare
      massa muscular|spiermassa|muskelmassa|masa mięśniowa|мышечная масса|筋肉量|肌肉量|근육량`,
  },
  {
    role: 'water',
    names: `water|body water|water rate|body water rate|hydration|tbw|wasser|körperwasser|wasseranteil|eau
      eau corporelle|hydratation|masse hydrique|agua|agua corporal|hidratación|acqua|acqua corporea|idratazione
      hidratação|vocht|lichaamsvocht|lichaamswater|hydratatie|vatten|kroppsvatten|vann|vand|woda|вода|体水分
      体水分率|体水分量|水分|체수분`,
  },
  { role: 'water', unit: 'mass', names: 'water mass|total body water|water content|wassermasse' },
  {
    role: 'bone',
    unit: 'mass',
    names: `bone|bones|bone mass|knochen|knochenmasse|os|masse osseuse|hueso|huesos|masa ósea|ossa|massa ossea|bot
      botten|botmassa|benmassa|masa kostna|костная масса|骨量|推定骨量|골량`,
  },
  {
    role: 'temperature',
    names: `temperature|temp|body temperature|body temp|fever|temperatur|körpertemperatur|fieber|température corporelle
      temperatura|temperatura corporal|temperatuur|lämpötila|температура|体温|體溫|체온`,
  },
  {
    role: 'steps',
    names: `steps|step|total steps|schritte|pas|pasos|passi|passos|stappen|steg|skridt|skritt|askeleet|kroki|шаги
      歩数|步数|步數|걸음 수|raw tracker steps`,
  },
  {
    role: 'asleep',
    names: `sleep|asleep|slept|time asleep|sleep duration|total sleep|total sleep duration|asleep duration|schlaf
      schlafdauer|geschlafen|sommeil|sueño|sonno|slaap|sömn|睡眠時間|睡眠`,
  },
  { role: 'inBed', names: 'time in bed|in bed|in bed duration|zeit im bett|temps au lit|tiempo en cama' },
  { role: 'lightSleep', names: 'light|light sleep|shallow sleep time|leicht|léger|ligero|leggero|licht' },
  { role: 'deepSleep', names: 'deep|deep sleep|deep sleep time|tief|profond|profundo|profondo|diep' },
  { role: 'remSleep', names: 'rem|rem sleep|rem time|paradoxal' },
  {
    role: 'awakenings',
    names: 'awakenings|wake up|wake ups|times woken|aufwachen|réveils|réveillé|risvegli|despertares',
  },
  { role: 'food', names: 'food|food name|food item|lebensmittel|aliment|alimento|食品名' },
  { role: 'food', requiresAnyOf: ['meal', 'carbsG'], names: 'name|item|product|description' },
  { role: 'meal', names: 'meal|meal type|mahlzeit|repas|comida|pasto|refeição|maaltijd|måltid' },
  { role: 'meal', requiresAnyOf: ['food', 'carbsG'], names: 'group|type' },
  { role: 'eaten', names: 'calories eaten|calories in|calories consumed|intake|dietary energy consumed' },
  {
    role: 'eaten',
    requiresAnyOf: foodDiaryRoles,
    names: 'calories|energy|kalorien|energie|calorías|energía|calorie|calorieën',
  },
  {
    role: 'proteinG',
    requiresAnyOf: foodDiaryRoles,
    names: 'protein|proteins|eiweiß|eiweiss|protéines|proteínas|proteine|eiwit',
  },
  {
    role: 'carbsG',
    names: 'carbs|carbohydrate|carbohydrates|kohlenhydrate|glucides|carbohidratos|carboidrati|koolhydraten',
  },
  {
    role: 'saturatedFatG',
    requiresAnyOf: foodDiaryRoles,
    names: 'saturated|saturated fat|gesättigte fettsäuren',
  },
  { role: 'fibreG', requiresAnyOf: foodDiaryRoles, names: 'fibre|fiber|ballaststoffe|fibres|fibra' },
  { role: 'sugarG', requiresAnyOf: foodDiaryRoles, names: 'sugar|sugars|zucker|sucres|azúcar' },
  { role: 'sodiumMg', requiresAnyOf: foodDiaryRoles, names: 'sodium|natrium|sodio' },
  { role: 'potassiumMg', requiresAnyOf: foodDiaryRoles, names: 'potassium|kalium|potasio' },
  {
    role: 'activity',
    requiresAnyOf: ['duration', 'distance', 'end'],
    names:
      "activity|activity type|activity name|workout type|sport|aktivitätstyp|type d'activité|tipo actividad",
  },
  { role: 'duration', requiresAnyOf: ['activity'], names: 'duration|moving time|dauer|durée|duración' },
  { role: 'distance', requiresAnyOf: ['activity'], names: 'distance|distanz|distancia' },
  { role: 'burned', requiresAnyOf: ['activity'], names: 'calories|calories burned|kalorien|calorías' },
  { role: 'avgHr', requiresAnyOf: ['activity'], names: 'average heart rate|avg hr' },
  { role: 'marker', names: 'marker' },
  {
    role: 'note',
    names: `note|notes|comment|comments|remark|remarks|memo|log|description|notiz|notizen|kommentar|kommentare
      bemerkung|bemerkungen|anmerkung|anmerkungen|beschreibung|hinweise|commentaire|commentaires|remarque|remarques
      nota|notas|comentario|comentarios|observaciones|commento|commenti|observações|opmerking|opmerkingen|notities
      anteckningar|kommentarer|uwagi|notatki|комментарий|заметки|メモ|コメント|備考|备注|備註|메모`,
  },
  { role: 'flags', names: 'cuff flags' },
  {
    role: 'irregularPulse',
    names: `irregular heartbeat|irregular pulse|irregular|ihb|arrhythmia|unregelmäßiger herzschlag|arrhythmie
      herzrhythmusstörung|latido arrítmico|latido irregular|arritmia|onregelmatige hartslag|rythme cardiaque irrégulier
      battements cardiaques irréguliers|battito irregolare|oregelbunden hjärtrytm|不規則脈波検出|不規則脈波
      battito cardiaco irregolare|偵測到不規則心跳|不規則心跳|不规则脉波|battements cœur irréguliers`,
  },
  {
    role: 'bodyMovement',
    names: `body movement|körperbewegung|movimiento corporal|lichaamsbeweging|mouvement corporel|movimento corporeo
      movimento corpo|mouvement corps|kroppsrörelse|体動検出`,
  },
  {
    role: 'cuffLoose',
    names:
      'cuff wrap guide|manschettensitzkontrolle|guía envoltura manguito|manchetaanleggingsgids|ぴったり巻き',
  },
  {
    role: 'improperPosition',
    names:
      'positioning indicator|positionsanzeige|indicador posicionamiento|positie indicator|測定姿勢ガイド',
  },
  {
    role: 'person',
    names: `person|user|user name|user id|name|nickname|member|family member|family members|profile|who|patient
      benutzer|nutzer|utilisateur|nom|usuario|nombre|utente|nome|gebruiker|naam|имя|名前|姓名|이름`,
  },
  {
    role: 'height',
    requiresAnyOf: ['weight'],
    names: 'height|größe|körpergröße|altura|altezza|lengte|身長|身高',
  },
  { role: 'source', names: 'source|data source|source name|device|gerät|dispositivo|apparaat|appareil|機種' },
  { role: 'deleted', names: 'deleted|is deleted' },
  {
    role: 'metric',
    requiresAnyOf: ['value'],
    names: 'metric|type|measurement|measure|parameter|biometric|typ|tipo',
  },
  { role: 'value', names: 'value|amount|reading|result|actual|wert|messwert|valeur|valor|valore|waarde|値' },
  { role: 'unit', names: 'unit|units|weight unit|distance unit|einheit|unité|unidad|unità|eenheid|単位' },
];

/** The role of a column whose heading or cells contain only a unit. */
export const roleByUnit: Partial<Record<FileUnit, Role>> = {
  kg: 'weight',
  lb: 'weight',
  st: 'weight',
  degC: 'temperature',
  degF: 'temperature',
  bpm: 'heartRate',
};
