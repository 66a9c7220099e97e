// Mustache templates. Double braces escape what they insert, so users' text stays text.
import { NOT_FOR_NAVIGATION, RESEARCH_ONLY } from '../words';
import { styles } from './styles';

const dossier = `
<h2 id="dossier">Dossier</h2>
{{#dossier}}
<article id="{{id}}">
  <h3>{{title}}</h3>
  {{#record}}
  <p class="quiet">{{type}} · {{country}}{{#period}} · {{.}}{{/period}}</p>
  {{#summary}}<p class="typed">{{.}}</p>{{/summary}}
  <dl>
    {{#facts}}
    <div>
      <dt>{{label}}</dt>
      {{#text}}<dd class="typed">{{.}}</dd>{{/text}}
      {{#rows}}<dd class="row">{{.}}</dd>{{/rows}}
    </div>
    {{/facts}}
  </dl>
  {{#sources.length}}
  <h4>Sources</h4>
  <ol>
    {{#sources}}
    <li>{{label}}{{#url}}<br><a href="{{.}}" rel="noreferrer">{{.}}</a>{{/url}}</li>
    {{/sources}}
  </ol>
  {{/sources.length}}
  {{/record}}
</article>
{{/dossier}}
{{^dossier}}<p class="quiet">No records.</p>{{/dossier}}`;

const notes = `
<h2 id="notes">Notes</h2>
{{#notes}}
<article id="{{id}}">
  <p class="quiet">{{time}}{{#subject}} · <a href="#{{id}}">{{title}}</a>{{/subject}}</p>
  <p class="typed" dir="auto">{{body}}</p>
  {{#earlierVersions}}
  <blockquote>
    <p class="quiet">Earlier version · {{time}}</p>
    <p class="typed" dir="auto">{{body}}</p>
  </blockquote>
  {{/earlierVersions}}
</article>
{{/notes}}
{{^notes}}<p class="quiet">No notes.</p>{{/notes}}`;

const zones = `
<h2 id="zones">Zones</h2>
{{#zones}}
<article id="{{id}}">
  <h3>{{name}}</h3>
  <p class="quiet">{{details}}</p>
  <ol class="vertices">{{#vertices}}<li>{{.}}</li>{{/vertices}}</ol>
</article>
{{/zones}}
{{^zones}}<p class="quiet">No zones.</p>{{/zones}}`;

const evidence = `
<h2 id="evidence">Evidence</h2>
<div class="tiles">
  {{#evidence}}
  <article id="{{id}}">
    {{#file.thumbnail}}
    <a href="{{file.path}}"><img src="data:image/jpeg;base64,{{.}}" alt="{{caption}}"></a>
    {{/file.thumbnail}}
    <h3>{{caption}}</h3>
    {{#date}}<p class="quiet">{{.}}</p>{{/date}}
    {{#position}}<p class="quiet">{{.}}</p>{{/position}}
    {{#file}}<p class="quiet"><a href="{{path}}">{{path}}</a> · {{size}}</p>{{/file}}
    {{^file}}<p class="caution">The server does not have this file, so it is left out.</p>{{/file}}
  </article>
  {{/evidence}}
</div>
{{^evidence}}<p class="quiet">No evidence.</p>{{/evidence}}`;

const board = `
<h2 id="board">Board</h2>
<div class="tiles">
  {{#board}}
  <article>
    <h3>{{name}}</h3>
    {{#cards}}<a class="card" href="#{{id}}"><small>{{kind}}</small>{{title}}</a>{{/cards}}
    {{^cards}}<p class="quiet">No cards.</p>{{/cards}}
  </article>
  {{/board}}
</div>`;

export const template = `<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta http-equiv="Content-Security-Policy"
    content="default-src 'none'; img-src data:; style-src 'unsafe-inline'">
  <title>{{title}} · Lagan</title>
  <style>${styles}</style>
</head>
<body>
<header>
  <p><strong>Lagan case report</strong> · {{exportedAt}}</p>
  <h1>{{title}}</h1>
  <nav>
    <a href="#dossier">Dossier {{dossier.length}}</a>
    <a href="#notes">Notes {{notes.length}}</a>
    <a href="#zones">Zones {{zones.length}}</a>
    <a href="#evidence">Evidence {{evidence.length}}</a>
    <a href="#board">Board</a>
  </nav>
</header>
<main>
<p class="caution"><strong>${NOT_FOR_NAVIGATION}.</strong> ${RESEARCH_ONLY}</p>
{{#description}}<p class="typed description" dir="auto">{{.}}</p>{{/description}}
${dossier}${notes}${zones}${evidence}${board}
</main>
</body>
</html>
`;
