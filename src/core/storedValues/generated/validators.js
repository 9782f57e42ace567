// Generated from src/core/storedValues/storedValues.schema.yaml by `npm run generate`. Do not edit.
"use strict";
export const validateDraft = validate21;
const schema32 = {"type":"object","required":["allies","allyLanes","laneManual","enemies","bans","myIndex","firstPickGroup"],"properties":{"allies":{"type":"array","minItems":5,"maxItems":5,"items":{"type":["string","null"]}},"allyLanes":{"type":"array","minItems":5,"maxItems":5,"items":{"enum":["gold","exp","mid","jungle","roam",null]}},"laneManual":{"type":"array","minItems":5,"maxItems":5,"items":{"type":"boolean"}},"enemies":{"type":"array","minItems":5,"maxItems":5,"items":{"type":["string","null"]}},"bans":{"type":"array","minItems":10,"maxItems":10,"items":{"type":["string","null"]}},"myIndex":{"type":"integer","minimum":0,"maximum":4},"firstPickGroup":{"enum":["allies","enemies",null]},"laneOpponentId":{"type":["string","null"]},"areBansEnded":{"type":"boolean"}}};
const emptyObj0 = Object.create(null);

function validate21(data, {instancePath="", parentData, parentDataProperty, rootData=data, dynamicAnchors={}}={}){
let vErrors = null;
let errors = 0;
const evaluated0 = validate21.evaluated;
if(evaluated0.dynamicProps){
evaluated0.props = undefined;
}
if(evaluated0.dynamicItems){
evaluated0.items = undefined;
}
if(errors === 0){
if(data && typeof data == "object" && !Array.isArray(data)){
let missing0;
if((((((((data.allies === undefined) && (missing0 = "allies")) || ((data.allyLanes === undefined) && (missing0 = "allyLanes"))) || ((data.laneManual === undefined) && (missing0 = "laneManual"))) || ((data.enemies === undefined) && (missing0 = "enemies"))) || ((data.bans === undefined) && (missing0 = "bans"))) || ((data.myIndex === undefined) && (missing0 = "myIndex"))) || ((data.firstPickGroup === undefined) && (missing0 = "firstPickGroup"))){
validate21.errors = [{instancePath,schemaPath:"#/required",keyword:"required",params:{missingProperty: missing0},message:"must have required property '"+missing0+"'"}];
return false;
}
else {
if(data.allies !== undefined){
let data0 = data.allies;
const _errs1 = errors;
if(errors === _errs1){
if(Array.isArray(data0)){
if(data0.length > 5){
validate21.errors = [{instancePath:instancePath+"/allies",schemaPath:"#/properties/allies/maxItems",keyword:"maxItems",params:{limit: 5},message:"must NOT have more than 5 items"}];
return false;
}
else {
if(data0.length < 5){
validate21.errors = [{instancePath:instancePath+"/allies",schemaPath:"#/properties/allies/minItems",keyword:"minItems",params:{limit: 5},message:"must NOT have fewer than 5 items"}];
return false;
}
else {
var valid1 = true;
const len0 = data0.length;
for(let i0=0; i0<len0; i0++){
let data1 = data0[i0];
const _errs3 = errors;
if((typeof data1 !== "string") && (data1 !== null)){
validate21.errors = [{instancePath:instancePath+"/allies/" + i0,schemaPath:"#/properties/allies/items/type",keyword:"type",params:{type: schema32.properties.allies.items.type},message:"must be string,null"}];
return false;
}
var valid1 = _errs3 === errors;
if(!valid1){
break;
}
}
}
}
}
else {
validate21.errors = [{instancePath:instancePath+"/allies",schemaPath:"#/properties/allies/type",keyword:"type",params:{type: "array"},message:"must be array"}];
return false;
}
}
var valid0 = _errs1 === errors;
}
else {
var valid0 = true;
}
if(valid0){
if(data.allyLanes !== undefined){
let data2 = data.allyLanes;
const _errs5 = errors;
if(errors === _errs5){
if(Array.isArray(data2)){
if(data2.length > 5){
validate21.errors = [{instancePath:instancePath+"/allyLanes",schemaPath:"#/properties/allyLanes/maxItems",keyword:"maxItems",params:{limit: 5},message:"must NOT have more than 5 items"}];
return false;
}
else {
if(data2.length < 5){
validate21.errors = [{instancePath:instancePath+"/allyLanes",schemaPath:"#/properties/allyLanes/minItems",keyword:"minItems",params:{limit: 5},message:"must NOT have fewer than 5 items"}];
return false;
}
else {
var valid2 = true;
const len1 = data2.length;
for(let i1=0; i1<len1; i1++){
let data3 = data2[i1];
const _errs7 = errors;
if(!((((((data3 === "gold") || (data3 === "exp")) || (data3 === "mid")) || (data3 === "jungle")) || (data3 === "roam")) || (data3 === null))){
validate21.errors = [{instancePath:instancePath+"/allyLanes/" + i1,schemaPath:"#/properties/allyLanes/items/enum",keyword:"enum",params:{allowedValues: schema32.properties.allyLanes.items.enum},message:"must be equal to one of the allowed values"}];
return false;
}
var valid2 = _errs7 === errors;
if(!valid2){
break;
}
}
}
}
}
else {
validate21.errors = [{instancePath:instancePath+"/allyLanes",schemaPath:"#/properties/allyLanes/type",keyword:"type",params:{type: "array"},message:"must be array"}];
return false;
}
}
var valid0 = _errs5 === errors;
}
else {
var valid0 = true;
}
if(valid0){
if(data.laneManual !== undefined){
let data4 = data.laneManual;
const _errs8 = errors;
if(errors === _errs8){
if(Array.isArray(data4)){
if(data4.length > 5){
validate21.errors = [{instancePath:instancePath+"/laneManual",schemaPath:"#/properties/laneManual/maxItems",keyword:"maxItems",params:{limit: 5},message:"must NOT have more than 5 items"}];
return false;
}
else {
if(data4.length < 5){
validate21.errors = [{instancePath:instancePath+"/laneManual",schemaPath:"#/properties/laneManual/minItems",keyword:"minItems",params:{limit: 5},message:"must NOT have fewer than 5 items"}];
return false;
}
else {
var valid3 = true;
const len2 = data4.length;
for(let i2=0; i2<len2; i2++){
const _errs10 = errors;
if(typeof data4[i2] !== "boolean"){
validate21.errors = [{instancePath:instancePath+"/laneManual/" + i2,schemaPath:"#/properties/laneManual/items/type",keyword:"type",params:{type: "boolean"},message:"must be boolean"}];
return false;
}
var valid3 = _errs10 === errors;
if(!valid3){
break;
}
}
}
}
}
else {
validate21.errors = [{instancePath:instancePath+"/laneManual",schemaPath:"#/properties/laneManual/type",keyword:"type",params:{type: "array"},message:"must be array"}];
return false;
}
}
var valid0 = _errs8 === errors;
}
else {
var valid0 = true;
}
if(valid0){
if(data.enemies !== undefined){
let data6 = data.enemies;
const _errs12 = errors;
if(errors === _errs12){
if(Array.isArray(data6)){
if(data6.length > 5){
validate21.errors = [{instancePath:instancePath+"/enemies",schemaPath:"#/properties/enemies/maxItems",keyword:"maxItems",params:{limit: 5},message:"must NOT have more than 5 items"}];
return false;
}
else {
if(data6.length < 5){
validate21.errors = [{instancePath:instancePath+"/enemies",schemaPath:"#/properties/enemies/minItems",keyword:"minItems",params:{limit: 5},message:"must NOT have fewer than 5 items"}];
return false;
}
else {
var valid4 = true;
const len3 = data6.length;
for(let i3=0; i3<len3; i3++){
let data7 = data6[i3];
const _errs14 = errors;
if((typeof data7 !== "string") && (data7 !== null)){
validate21.errors = [{instancePath:instancePath+"/enemies/" + i3,schemaPath:"#/properties/enemies/items/type",keyword:"type",params:{type: schema32.properties.enemies.items.type},message:"must be string,null"}];
return false;
}
var valid4 = _errs14 === errors;
if(!valid4){
break;
}
}
}
}
}
else {
validate21.errors = [{instancePath:instancePath+"/enemies",schemaPath:"#/properties/enemies/type",keyword:"type",params:{type: "array"},message:"must be array"}];
return false;
}
}
var valid0 = _errs12 === errors;
}
else {
var valid0 = true;
}
if(valid0){
if(data.bans !== undefined){
let data8 = data.bans;
const _errs16 = errors;
if(errors === _errs16){
if(Array.isArray(data8)){
if(data8.length > 10){
validate21.errors = [{instancePath:instancePath+"/bans",schemaPath:"#/properties/bans/maxItems",keyword:"maxItems",params:{limit: 10},message:"must NOT have more than 10 items"}];
return false;
}
else {
if(data8.length < 10){
validate21.errors = [{instancePath:instancePath+"/bans",schemaPath:"#/properties/bans/minItems",keyword:"minItems",params:{limit: 10},message:"must NOT have fewer than 10 items"}];
return false;
}
else {
var valid5 = true;
const len4 = data8.length;
for(let i4=0; i4<len4; i4++){
let data9 = data8[i4];
const _errs18 = errors;
if((typeof data9 !== "string") && (data9 !== null)){
validate21.errors = [{instancePath:instancePath+"/bans/" + i4,schemaPath:"#/properties/bans/items/type",keyword:"type",params:{type: schema32.properties.bans.items.type},message:"must be string,null"}];
return false;
}
var valid5 = _errs18 === errors;
if(!valid5){
break;
}
}
}
}
}
else {
validate21.errors = [{instancePath:instancePath+"/bans",schemaPath:"#/properties/bans/type",keyword:"type",params:{type: "array"},message:"must be array"}];
return false;
}
}
var valid0 = _errs16 === errors;
}
else {
var valid0 = true;
}
if(valid0){
if(data.myIndex !== undefined){
let data10 = data.myIndex;
const _errs20 = errors;
if(!(((typeof data10 == "number") && (!(data10 % 1) && !isNaN(data10))) && (isFinite(data10)))){
validate21.errors = [{instancePath:instancePath+"/myIndex",schemaPath:"#/properties/myIndex/type",keyword:"type",params:{type: "integer"},message:"must be integer"}];
return false;
}
if(errors === _errs20){
if((typeof data10 == "number") && (isFinite(data10))){
if(data10 > 4 || isNaN(data10)){
validate21.errors = [{instancePath:instancePath+"/myIndex",schemaPath:"#/properties/myIndex/maximum",keyword:"maximum",params:{comparison: "<=", limit: 4},message:"must be <= 4"}];
return false;
}
else {
if(data10 < 0 || isNaN(data10)){
validate21.errors = [{instancePath:instancePath+"/myIndex",schemaPath:"#/properties/myIndex/minimum",keyword:"minimum",params:{comparison: ">=", limit: 0},message:"must be >= 0"}];
return false;
}
}
}
}
var valid0 = _errs20 === errors;
}
else {
var valid0 = true;
}
if(valid0){
if(data.firstPickGroup !== undefined){
let data11 = data.firstPickGroup;
const _errs22 = errors;
if(!(((data11 === "allies") || (data11 === "enemies")) || (data11 === null))){
validate21.errors = [{instancePath:instancePath+"/firstPickGroup",schemaPath:"#/properties/firstPickGroup/enum",keyword:"enum",params:{allowedValues: schema32.properties.firstPickGroup.enum},message:"must be equal to one of the allowed values"}];
return false;
}
var valid0 = _errs22 === errors;
}
else {
var valid0 = true;
}
if(valid0){
if(data.laneOpponentId !== undefined){
let data12 = data.laneOpponentId;
const _errs23 = errors;
if((typeof data12 !== "string") && (data12 !== null)){
validate21.errors = [{instancePath:instancePath+"/laneOpponentId",schemaPath:"#/properties/laneOpponentId/type",keyword:"type",params:{type: schema32.properties.laneOpponentId.type},message:"must be string,null"}];
return false;
}
var valid0 = _errs23 === errors;
}
else {
var valid0 = true;
}
if(valid0){
if(data.areBansEnded !== undefined){
const _errs25 = errors;
if(typeof data.areBansEnded !== "boolean"){
validate21.errors = [{instancePath:instancePath+"/areBansEnded",schemaPath:"#/properties/areBansEnded/type",keyword:"type",params:{type: "boolean"},message:"must be boolean"}];
return false;
}
var valid0 = _errs25 === errors;
}
else {
var valid0 = true;
}
}
}
}
}
}
}
}
}
}
}
else {
validate21.errors = [{instancePath,schemaPath:"#/type",keyword:"type",params:{type: "object"},message:"must be object"}];
return false;
}
}
validate21.errors = vErrors;
return errors === 0;
}
validate21.evaluated = Object.assign({"dynamicProps":false,"dynamicItems":false}, {props: Object.assign(Object.create(emptyObj0), {"allies":true,"allyLanes":true,"laneManual":true,"enemies":true,"bans":true,"myIndex":true,"firstPickGroup":true,"laneOpponentId":true,"areBansEnded":true})});

export const validateSettings = validate22;
const schema33 = {"type":"object","required":["languageOverride","rankBand","handleY","isHintDismissed"],"properties":{"languageOverride":{"enum":["en","id",null]},"rankBand":{"enum":["low","mid","high","top"]},"handleY":{"type":"number","minimum":0,"maximum":1},"isHintDismissed":{"type":"boolean"},"isMyHeroesFirst":{"type":"boolean"}}};

function validate22(data, {instancePath="", parentData, parentDataProperty, rootData=data, dynamicAnchors={}}={}){
let vErrors = null;
let errors = 0;
const evaluated0 = validate22.evaluated;
if(evaluated0.dynamicProps){
evaluated0.props = undefined;
}
if(evaluated0.dynamicItems){
evaluated0.items = undefined;
}
if(errors === 0){
if(data && typeof data == "object" && !Array.isArray(data)){
let missing0;
if(((((data.languageOverride === undefined) && (missing0 = "languageOverride")) || ((data.rankBand === undefined) && (missing0 = "rankBand"))) || ((data.handleY === undefined) && (missing0 = "handleY"))) || ((data.isHintDismissed === undefined) && (missing0 = "isHintDismissed"))){
validate22.errors = [{instancePath,schemaPath:"#/required",keyword:"required",params:{missingProperty: missing0},message:"must have required property '"+missing0+"'"}];
return false;
}
else {
if(data.languageOverride !== undefined){
let data0 = data.languageOverride;
const _errs1 = errors;
if(!(((data0 === "en") || (data0 === "id")) || (data0 === null))){
validate22.errors = [{instancePath:instancePath+"/languageOverride",schemaPath:"#/properties/languageOverride/enum",keyword:"enum",params:{allowedValues: schema33.properties.languageOverride.enum},message:"must be equal to one of the allowed values"}];
return false;
}
var valid0 = _errs1 === errors;
}
else {
var valid0 = true;
}
if(valid0){
if(data.rankBand !== undefined){
let data1 = data.rankBand;
const _errs2 = errors;
if(!((((data1 === "low") || (data1 === "mid")) || (data1 === "high")) || (data1 === "top"))){
validate22.errors = [{instancePath:instancePath+"/rankBand",schemaPath:"#/properties/rankBand/enum",keyword:"enum",params:{allowedValues: schema33.properties.rankBand.enum},message:"must be equal to one of the allowed values"}];
return false;
}
var valid0 = _errs2 === errors;
}
else {
var valid0 = true;
}
if(valid0){
if(data.handleY !== undefined){
let data2 = data.handleY;
const _errs3 = errors;
if(errors === _errs3){
if((typeof data2 == "number") && (isFinite(data2))){
if(data2 > 1 || isNaN(data2)){
validate22.errors = [{instancePath:instancePath+"/handleY",schemaPath:"#/properties/handleY/maximum",keyword:"maximum",params:{comparison: "<=", limit: 1},message:"must be <= 1"}];
return false;
}
else {
if(data2 < 0 || isNaN(data2)){
validate22.errors = [{instancePath:instancePath+"/handleY",schemaPath:"#/properties/handleY/minimum",keyword:"minimum",params:{comparison: ">=", limit: 0},message:"must be >= 0"}];
return false;
}
}
}
else {
validate22.errors = [{instancePath:instancePath+"/handleY",schemaPath:"#/properties/handleY/type",keyword:"type",params:{type: "number"},message:"must be number"}];
return false;
}
}
var valid0 = _errs3 === errors;
}
else {
var valid0 = true;
}
if(valid0){
if(data.isHintDismissed !== undefined){
const _errs5 = errors;
if(typeof data.isHintDismissed !== "boolean"){
validate22.errors = [{instancePath:instancePath+"/isHintDismissed",schemaPath:"#/properties/isHintDismissed/type",keyword:"type",params:{type: "boolean"},message:"must be boolean"}];
return false;
}
var valid0 = _errs5 === errors;
}
else {
var valid0 = true;
}
if(valid0){
if(data.isMyHeroesFirst !== undefined){
const _errs7 = errors;
if(typeof data.isMyHeroesFirst !== "boolean"){
validate22.errors = [{instancePath:instancePath+"/isMyHeroesFirst",schemaPath:"#/properties/isMyHeroesFirst/type",keyword:"type",params:{type: "boolean"},message:"must be boolean"}];
return false;
}
var valid0 = _errs7 === errors;
}
else {
var valid0 = true;
}
}
}
}
}
}
}
else {
validate22.errors = [{instancePath,schemaPath:"#/type",keyword:"type",params:{type: "object"},message:"must be object"}];
return false;
}
}
validate22.errors = vErrors;
return errors === 0;
}
validate22.evaluated = Object.assign({"dynamicProps":false,"dynamicItems":false}, {props: Object.assign(Object.create(emptyObj0), {"languageOverride":true,"rankBand":true,"handleY":true,"isHintDismissed":true,"isMyHeroesFirst":true})});

export const validateHeroPool = validate23;
const schema34 = {"type":"array","items":{"type":"string"}};

function validate23(data, {instancePath="", parentData, parentDataProperty, rootData=data, dynamicAnchors={}}={}){
let vErrors = null;
let errors = 0;
const evaluated0 = validate23.evaluated;
if(evaluated0.dynamicProps){
evaluated0.props = undefined;
}
if(evaluated0.dynamicItems){
evaluated0.items = undefined;
}
if(errors === 0){
if(Array.isArray(data)){
var valid0 = true;
const len0 = data.length;
for(let i0=0; i0<len0; i0++){
const _errs1 = errors;
if(typeof data[i0] !== "string"){
validate23.errors = [{instancePath:instancePath+"/" + i0,schemaPath:"#/items/type",keyword:"type",params:{type: "string"},message:"must be string"}];
return false;
}
var valid0 = _errs1 === errors;
if(!valid0){
break;
}
}
}
else {
validate23.errors = [{instancePath,schemaPath:"#/type",keyword:"type",params:{type: "array"},message:"must be array"}];
return false;
}
}
validate23.errors = vErrors;
return errors === 0;
}
validate23.evaluated = {"items":true,"dynamicProps":false,"dynamicItems":false};

export const validateOverlayAccess = validate24;
const schema35 = {"type":"object","required":["firstOverlayUseAt","unlockedUntil","maxSeenAt","elapsedRealtimeMs"],"properties":{"firstOverlayUseAt":{"type":["string","null"],"pattern":"^\\d{4}-(0[1-9]|1[0-2])-(0[1-9]|[12]\\d|3[01])T([01]\\d|2[0-3])(:[0-5]\\d){2}\\.\\d{3}Z$"},"unlockedUntil":{"type":["string","null"],"pattern":"^\\d{4}-(0[1-9]|1[0-2])-(0[1-9]|[12]\\d|3[01])T([01]\\d|2[0-3])(:[0-5]\\d){2}\\.\\d{3}Z$"},"maxSeenAt":{"type":["string","null"],"pattern":"^\\d{4}-(0[1-9]|1[0-2])-(0[1-9]|[12]\\d|3[01])T([01]\\d|2[0-3])(:[0-5]\\d){2}\\.\\d{3}Z$"},"elapsedRealtimeMs":{"type":"number","minimum":0},"deviceTimeMs":{"type":"number"}}};
const pattern4 = new RegExp("^\\d{4}-(0[1-9]|1[0-2])-(0[1-9]|[12]\\d|3[01])T([01]\\d|2[0-3])(:[0-5]\\d){2}\\.\\d{3}Z$", "u");

function validate24(data, {instancePath="", parentData, parentDataProperty, rootData=data, dynamicAnchors={}}={}){
let vErrors = null;
let errors = 0;
const evaluated0 = validate24.evaluated;
if(evaluated0.dynamicProps){
evaluated0.props = undefined;
}
if(evaluated0.dynamicItems){
evaluated0.items = undefined;
}
if(errors === 0){
if(data && typeof data == "object" && !Array.isArray(data)){
let missing0;
if(((((data.firstOverlayUseAt === undefined) && (missing0 = "firstOverlayUseAt")) || ((data.unlockedUntil === undefined) && (missing0 = "unlockedUntil"))) || ((data.maxSeenAt === undefined) && (missing0 = "maxSeenAt"))) || ((data.elapsedRealtimeMs === undefined) && (missing0 = "elapsedRealtimeMs"))){
validate24.errors = [{instancePath,schemaPath:"#/required",keyword:"required",params:{missingProperty: missing0},message:"must have required property '"+missing0+"'"}];
return false;
}
else {
if(data.firstOverlayUseAt !== undefined){
let data0 = data.firstOverlayUseAt;
const _errs1 = errors;
if((typeof data0 !== "string") && (data0 !== null)){
validate24.errors = [{instancePath:instancePath+"/firstOverlayUseAt",schemaPath:"#/properties/firstOverlayUseAt/type",keyword:"type",params:{type: schema35.properties.firstOverlayUseAt.type},message:"must be string,null"}];
return false;
}
if(errors === _errs1){
if(typeof data0 === "string"){
if(!pattern4.test(data0)){
validate24.errors = [{instancePath:instancePath+"/firstOverlayUseAt",schemaPath:"#/properties/firstOverlayUseAt/pattern",keyword:"pattern",params:{pattern: "^\\d{4}-(0[1-9]|1[0-2])-(0[1-9]|[12]\\d|3[01])T([01]\\d|2[0-3])(:[0-5]\\d){2}\\.\\d{3}Z$"},message:"must match pattern \""+"^\\d{4}-(0[1-9]|1[0-2])-(0[1-9]|[12]\\d|3[01])T([01]\\d|2[0-3])(:[0-5]\\d){2}\\.\\d{3}Z$"+"\""}];
return false;
}
}
}
var valid0 = _errs1 === errors;
}
else {
var valid0 = true;
}
if(valid0){
if(data.unlockedUntil !== undefined){
let data1 = data.unlockedUntil;
const _errs3 = errors;
if((typeof data1 !== "string") && (data1 !== null)){
validate24.errors = [{instancePath:instancePath+"/unlockedUntil",schemaPath:"#/properties/unlockedUntil/type",keyword:"type",params:{type: schema35.properties.unlockedUntil.type},message:"must be string,null"}];
return false;
}
if(errors === _errs3){
if(typeof data1 === "string"){
if(!pattern4.test(data1)){
validate24.errors = [{instancePath:instancePath+"/unlockedUntil",schemaPath:"#/properties/unlockedUntil/pattern",keyword:"pattern",params:{pattern: "^\\d{4}-(0[1-9]|1[0-2])-(0[1-9]|[12]\\d|3[01])T([01]\\d|2[0-3])(:[0-5]\\d){2}\\.\\d{3}Z$"},message:"must match pattern \""+"^\\d{4}-(0[1-9]|1[0-2])-(0[1-9]|[12]\\d|3[01])T([01]\\d|2[0-3])(:[0-5]\\d){2}\\.\\d{3}Z$"+"\""}];
return false;
}
}
}
var valid0 = _errs3 === errors;
}
else {
var valid0 = true;
}
if(valid0){
if(data.maxSeenAt !== undefined){
let data2 = data.maxSeenAt;
const _errs5 = errors;
if((typeof data2 !== "string") && (data2 !== null)){
validate24.errors = [{instancePath:instancePath+"/maxSeenAt",schemaPath:"#/properties/maxSeenAt/type",keyword:"type",params:{type: schema35.properties.maxSeenAt.type},message:"must be string,null"}];
return false;
}
if(errors === _errs5){
if(typeof data2 === "string"){
if(!pattern4.test(data2)){
validate24.errors = [{instancePath:instancePath+"/maxSeenAt",schemaPath:"#/properties/maxSeenAt/pattern",keyword:"pattern",params:{pattern: "^\\d{4}-(0[1-9]|1[0-2])-(0[1-9]|[12]\\d|3[01])T([01]\\d|2[0-3])(:[0-5]\\d){2}\\.\\d{3}Z$"},message:"must match pattern \""+"^\\d{4}-(0[1-9]|1[0-2])-(0[1-9]|[12]\\d|3[01])T([01]\\d|2[0-3])(:[0-5]\\d){2}\\.\\d{3}Z$"+"\""}];
return false;
}
}
}
var valid0 = _errs5 === errors;
}
else {
var valid0 = true;
}
if(valid0){
if(data.elapsedRealtimeMs !== undefined){
let data3 = data.elapsedRealtimeMs;
const _errs7 = errors;
if(errors === _errs7){
if((typeof data3 == "number") && (isFinite(data3))){
if(data3 < 0 || isNaN(data3)){
validate24.errors = [{instancePath:instancePath+"/elapsedRealtimeMs",schemaPath:"#/properties/elapsedRealtimeMs/minimum",keyword:"minimum",params:{comparison: ">=", limit: 0},message:"must be >= 0"}];
return false;
}
}
else {
validate24.errors = [{instancePath:instancePath+"/elapsedRealtimeMs",schemaPath:"#/properties/elapsedRealtimeMs/type",keyword:"type",params:{type: "number"},message:"must be number"}];
return false;
}
}
var valid0 = _errs7 === errors;
}
else {
var valid0 = true;
}
if(valid0){
if(data.deviceTimeMs !== undefined){
let data4 = data.deviceTimeMs;
const _errs9 = errors;
if(!((typeof data4 == "number") && (isFinite(data4)))){
validate24.errors = [{instancePath:instancePath+"/deviceTimeMs",schemaPath:"#/properties/deviceTimeMs/type",keyword:"type",params:{type: "number"},message:"must be number"}];
return false;
}
var valid0 = _errs9 === errors;
}
else {
var valid0 = true;
}
}
}
}
}
}
}
else {
validate24.errors = [{instancePath,schemaPath:"#/type",keyword:"type",params:{type: "object"},message:"must be object"}];
return false;
}
}
validate24.errors = vErrors;
return errors === 0;
}
validate24.evaluated = Object.assign({"dynamicProps":false,"dynamicItems":false}, {props: Object.assign(Object.create(emptyObj0), {"firstOverlayUseAt":true,"unlockedUntil":true,"maxSeenAt":true,"elapsedRealtimeMs":true,"deviceTimeMs":true})});

export const validatePreparation = validate25;
const schema36 = {"type":"object","required":["id","heroId","lane","emblemId","spellId","updatedAt"],"properties":{"id":{"type":"string"},"heroId":{"type":"string"},"lane":{"enum":["gold","exp","mid","jungle","roam"]},"emblemId":{"type":"string"},"talentIds":{"type":"array","items":{"type":"string"}},"spellId":{"type":"string"},"updatedAt":{"type":"string"}}};

function validate25(data, {instancePath="", parentData, parentDataProperty, rootData=data, dynamicAnchors={}}={}){
let vErrors = null;
let errors = 0;
const evaluated0 = validate25.evaluated;
if(evaluated0.dynamicProps){
evaluated0.props = undefined;
}
if(evaluated0.dynamicItems){
evaluated0.items = undefined;
}
if(errors === 0){
if(data && typeof data == "object" && !Array.isArray(data)){
let missing0;
if(((((((data.id === undefined) && (missing0 = "id")) || ((data.heroId === undefined) && (missing0 = "heroId"))) || ((data.lane === undefined) && (missing0 = "lane"))) || ((data.emblemId === undefined) && (missing0 = "emblemId"))) || ((data.spellId === undefined) && (missing0 = "spellId"))) || ((data.updatedAt === undefined) && (missing0 = "updatedAt"))){
validate25.errors = [{instancePath,schemaPath:"#/required",keyword:"required",params:{missingProperty: missing0},message:"must have required property '"+missing0+"'"}];
return false;
}
else {
if(data.id !== undefined){
const _errs1 = errors;
if(typeof data.id !== "string"){
validate25.errors = [{instancePath:instancePath+"/id",schemaPath:"#/properties/id/type",keyword:"type",params:{type: "string"},message:"must be string"}];
return false;
}
var valid0 = _errs1 === errors;
}
else {
var valid0 = true;
}
if(valid0){
if(data.heroId !== undefined){
const _errs3 = errors;
if(typeof data.heroId !== "string"){
validate25.errors = [{instancePath:instancePath+"/heroId",schemaPath:"#/properties/heroId/type",keyword:"type",params:{type: "string"},message:"must be string"}];
return false;
}
var valid0 = _errs3 === errors;
}
else {
var valid0 = true;
}
if(valid0){
if(data.lane !== undefined){
let data2 = data.lane;
const _errs5 = errors;
if(!(((((data2 === "gold") || (data2 === "exp")) || (data2 === "mid")) || (data2 === "jungle")) || (data2 === "roam"))){
validate25.errors = [{instancePath:instancePath+"/lane",schemaPath:"#/properties/lane/enum",keyword:"enum",params:{allowedValues: schema36.properties.lane.enum},message:"must be equal to one of the allowed values"}];
return false;
}
var valid0 = _errs5 === errors;
}
else {
var valid0 = true;
}
if(valid0){
if(data.emblemId !== undefined){
const _errs6 = errors;
if(typeof data.emblemId !== "string"){
validate25.errors = [{instancePath:instancePath+"/emblemId",schemaPath:"#/properties/emblemId/type",keyword:"type",params:{type: "string"},message:"must be string"}];
return false;
}
var valid0 = _errs6 === errors;
}
else {
var valid0 = true;
}
if(valid0){
if(data.talentIds !== undefined){
let data4 = data.talentIds;
const _errs8 = errors;
if(errors === _errs8){
if(Array.isArray(data4)){
var valid1 = true;
const len0 = data4.length;
for(let i0=0; i0<len0; i0++){
const _errs10 = errors;
if(typeof data4[i0] !== "string"){
validate25.errors = [{instancePath:instancePath+"/talentIds/" + i0,schemaPath:"#/properties/talentIds/items/type",keyword:"type",params:{type: "string"},message:"must be string"}];
return false;
}
var valid1 = _errs10 === errors;
if(!valid1){
break;
}
}
}
else {
validate25.errors = [{instancePath:instancePath+"/talentIds",schemaPath:"#/properties/talentIds/type",keyword:"type",params:{type: "array"},message:"must be array"}];
return false;
}
}
var valid0 = _errs8 === errors;
}
else {
var valid0 = true;
}
if(valid0){
if(data.spellId !== undefined){
const _errs12 = errors;
if(typeof data.spellId !== "string"){
validate25.errors = [{instancePath:instancePath+"/spellId",schemaPath:"#/properties/spellId/type",keyword:"type",params:{type: "string"},message:"must be string"}];
return false;
}
var valid0 = _errs12 === errors;
}
else {
var valid0 = true;
}
if(valid0){
if(data.updatedAt !== undefined){
const _errs14 = errors;
if(typeof data.updatedAt !== "string"){
validate25.errors = [{instancePath:instancePath+"/updatedAt",schemaPath:"#/properties/updatedAt/type",keyword:"type",params:{type: "string"},message:"must be string"}];
return false;
}
var valid0 = _errs14 === errors;
}
else {
var valid0 = true;
}
}
}
}
}
}
}
}
}
else {
validate25.errors = [{instancePath,schemaPath:"#/type",keyword:"type",params:{type: "object"},message:"must be object"}];
return false;
}
}
validate25.errors = vErrors;
return errors === 0;
}
validate25.evaluated = Object.assign({"dynamicProps":false,"dynamicItems":false}, {props: Object.assign(Object.create(emptyObj0), {"id":true,"heroId":true,"lane":true,"emblemId":true,"talentIds":true,"spellId":true,"updatedAt":true})});

