import { anyOf } from "../text";

// The words that exports use in their headings. They are matched against a heading in lower case,
// without accents, and with one space in place of any punctuation. A space at either end of an
// entry, written "_", stands for the edge of a word.

const edges = (table: string): string => anyOf(table).replaceAll("_", " ");
const within = (table: string): RegExp => new RegExp(edges(table));

const PERSON = `(?:${anyOf("primary, contact, person, lead, customer, client, prospect, recipient, s")} )*`;
const whole = (table: string): RegExp => new RegExp(`^ ${PERSON}${anyOf(table)} (?:\\d+ )?$`);

export const PHONE =
  within(`phone(?!tic), telefo, _tel_, _tele_, _telf_, _tlf_, _tfno_, _ph_, _fone_,
  rufnummer, festnetz, puhelin, landline, direct dial, direct line, switchboard, телефон, _тел_, τηλεφων,
  電話, 电话, 전화, 연락처, هاتف, טלפון, फोन, फ़ोन, dien thoai, telepon, โทร`);

export const MOBILE =
  within(`_mobil, _mobiel, _mob_, _cell, _cel_, celular, _movil, telemovel, _handy,
  _portable_, _natel_, _gsm_, _iphone_, whats ?app, _msisdn_, _sms_, komork, matkapuhelin, _cep tel, мобил,
  сотов, 携帯, 手机, 手機, 휴대, 핸드폰, جوال, נייד, मोबाइल`);

export const SWITCHBOARD =
  within(`_company_, _corporate_, _hq_, headquarter, switchboard, reception,
  _organi[sz]ation_, _org_, _account_, zentrale, _firm, _empresa_, _societe_, _standard_`);

/** Headings that may or may not stand over phone numbers. The cells decide. */
export const PERHAPS_PHONE =
  whole(`number, numbers, num, no, nr, numero, nummer, numer, номер, info, fixe,
  fijo, (?:work|home|office|business|direct|main|other|alternate|alt)(?: number| no)?`);

/** Someone other than the contact, or a line that nobody answers. */
export const NOT_THE_CONTACT =
  within(`fax, telecopie, факс, ファ, 传真, 傳真, 팩스, _pager_, _telex_, _tty_,
  _isdn_, _radio_, assist[ae]n, asistente, _asst_, se[ck]retar, owner, _manager_, _rep_, _agent_,
  salesperson, assigned, _by_, _reports to_, referr, _spouse_, emergency, _caller_, _sender_, besitzer,
  inhaber, betreuer, propriet, propietario, responsa, eigenaar`);

export const NEVER_A_PHONE =
  within(`_u?u?ids?_, _date_, _datum_, _fecha_, (?<!day|night)_time_, timestamp, created,
  updated, modified, birth, _dob_, _zip, postal, _post ?code_, _plz_, _ip_, _imei_, _serial_, duration`);

/** Numbers of other kinds, unless the heading also says phone. */
export const OTHER_NUMBER =
  within(`_order_, invoice, _account n[uo], _customer n[uo], _member, _employee,
  [a-z]{4}(?:nummer|nr)_, _ref_, _reference, identif, revenue, amount, _price_, _total_, salary, _value_,
  budget, _ssn_, _tax_, _vat_, _npi_, _duns_, _sku_, _iban_, _cep_, _cpf_, licen[cs]e, _policy_, ticket,
  tracking, _code_, _key_, _index_, latitude, longitude, e ?mail`);

/** "Phone (with country code)" holds whole numbers, not codes. */
export const WITH_ITS_PARTS = within(
  `(?:phone|mobile|number|tel) (?:with|w|incl|including|and|without)_`
);

// The columns that belong with a phone column.
export const PARTS = {
  callingCode:
    within(`(?:country )?(?:calling|dial|diall?ing|isd|idd) (?:code|prefix), country ?code,
    country prefix, (?:country )?phone (?:code|prefix), ^_prefix_$, ^_(?:isd|cc)_$, lande[rs]s?vorwahl,
    indicatif(?: pays)?, prefijo, prefisso, codigo (?:de |do )?pais, _ddi_$, landcode`),
  areaCode: within(
    `area ?code, city code, std code, _npa_, _(?:orts)?vorwahl_, _ddd_, _lada_, netnummer`
  ),
  extension: within(
    `_extension_, _extn?_, durchwahl, _ramal_, _anexo_, toestel, 内線, 分机, добавочн[^ ]*`
  ),
  label: within(`_type_, _label_, _typ_, _tipo_`)
};

/** Left out when a part is paired with its phone column: "Work Ext" goes with "Work Phone". */
export const FILLER = new Set(["phone", "telephone", "telefon", "tel", "number", "no", "value"]);

export const NAMES = {
  /** A full name when alone, and half of one beside a first-name or last-name column. */
  bareName: new RegExp(
    `^ ${anyOf("name, nom, nombres?, nome, naam, namn, navn, nimi, nama, имя, ad, isim")} $`
  ),
  firstName:
    whole(`first ?name, first, f ?name, given name, forename, vorname, prenom, voornaam, fornamn,
    fornavn, etunimi, imie, jmeno, primeiro nome, primer nombre, 名`),
  lastName:
    whole(`last ?name, last, l ?name, family name, surname, nachname, familienname, nom de famille,
    apellidos?, cognome, sobrenome, apelido, achternaam, efternamn, e[ft]ternavn, sukunimi, nazwisko,
    prijmeni, soyadi?, фамилия, 姓`),
  fullName: whole(`names?, full ?name, display name, contactname, nom complet, nom du contact,
    nombre completo, nombre y apellidos?, nome completo, vollstandiger name, volledige naam,
    imie i nazwisko, adi? soyadi?, ho (?:va )?ten, фио, ονομα, 氏名, 名前, 姓名, 이름, 성명, الاسم, اسم, שם, नाम`),
  person:
    whole(`contact, person, lead, customer, client, prospect, recipient, kontakt, ansprechpartner,
    kunde, contacto, contato, cliente, 联系人`),
  company:
    whole(`(?:company|organi[sz]ation|account|business)(?: \\d)?(?: name)?, firma, firmenname,
    unternehmen, empresa, entreprise, societe, azienda, bedrijf, компания, 会社名?, 公司`)
};

const CALLS = anyOf("calls?, calling, phone, phone calls?, contact, disturb, solicit");
const TEXTS = anyOf("texts?, texting, txt, sms, text messages?, messages?, messaging");
const OUT = anyOf(
  "opt(?:ed)? ?out, unsubscribed?, blocked, blacklist(?:ed)?, suppress(?:ed)?, stop"
);

const refusal = (channel: string): string =>
  `_(?:do ?not|don ?t|never) ?(?:allow |(?:(?:e ?)?mail|fax|text) (?:or )?)*${channel}_, _${channel} ?(?:marketing )?${OUT}_, _${OUT} (?:of |from |by )?(?:all )?${channel}_`;
const consent = (channel: string): RegExp =>
  within(`_${channel} (?:marketing )?(?:opt(?:ed)? ?in|consent|allowed|permission|ok)_,
    _(?:ok to|can|may|allows?|accepts|consent to|opt(?:ed)? ?in(?: to)?) ${channel}_`);

// A yes under one of these headings, or the words themselves in a status, keeps a contact out.
export const NO_TEXTS = within(
  `${refusal(TEXTS)}, _no (?:texts?|sms)_, _keine sms_, ^_unsubscribed?_$`
);
export const NO_CONTACT = within(`${refusal(CALLS)}, _dnc_, _dnd_, _c?tps_, ^_no calls?_$,
  ^_(?:is |has )?(?:opt(?:ed)? ?out|blocked|blacklist(?:ed)?)_$, nicht (?:anrufen|kontaktieren),
  ne pas (?:appeler|contacter), no (?:llamar|contactar), nao (?:ligar|contatar), non chiamare, niet bellen,
  bel me niet`);

/** "DNC checked" says that a list was searched, not that the contact is on it. */
export const ABOUT_A_CHECK = within(
  `_(?:dnc|c?tps|do not call) (?:last |list )?(?:check|scrub|screen|verif|clear|updated|modified)`
);

// A plain no under one of these does the same.
export const TEXT_CONSENT = consent(TEXTS);
export const CONTACT_CONSENT = consent(CALLS);

export const STATUS =
  within(`status, _stage_, disposition, outcome, _result_, _tags?_, _labels_, _notes?_,
  _comments?_, _flags?_, preference`);
