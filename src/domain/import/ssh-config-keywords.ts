/** The keywords of ssh_config(5) in lower case, with deprecated, Apple and GSSAPI ones. */
export const SSH_KEYWORDS: ReadonlySet<string> = new Set(
  `addkeystoagent addressfamily applemultipath batchmode bindaddress bindinterface canonicaldomains
  canonicalizefallbacklocal canonicalizehostname canonicalizemaxdots canonicalizepermittedcnames
  casignaturealgorithms certificatefile challengeresponseauthentication channeltimeout checkhostip
  cipher ciphers clearallforwardings compression compressionlevel connectionattempts connecttimeout
  controlmaster controlpath controlpersist dynamicforward enableescapecommandline enablesshkeysign
  escapechar exitonforwardfailure fingerprinthash forkafterauthentication forwardagent forwardx11
  forwardx11timeout forwardx11trusted gatewayports globalknownhostsfile gssapiauthentication
  gssapiclientidentity gssapidelegatecredentials gssapikexalgorithms gssapikeyexchange
  gssapirenewalforcesrekey gssapiserveridentity gssapitrustdns hashknownhosts host
  hostbasedacceptedalgorithms hostbasedauthentication hostbasedkeytypes hostkeyalgorithms
  hostkeyalias hostname identitiesonly identityagent identityfile ignoreunknown include ipqos
  kbdinteractiveauthentication kbdinteractivedevices keepalive kexalgorithms knownhostscommand
  localcommand localforward loglevel logverbose macs match nohostauthenticationforlocalhost
  numberofpasswordprompts obscurekeystroketiming passwordauthentication permitlocalcommand
  permitremoteopen pkcs11provider port preferredauthentications protocol proxycommand proxyjump
  proxyusefdpass pubkeyacceptedalgorithms pubkeyacceptedkeytypes pubkeyauthentication
  refuseconnection rekeylimit remotecommand remoteforward requesttty requiredrsasize
  revokedhostkeys rsaauthentication securitykeyprovider sendenv serveralivecountmax
  serveraliveinterval sessiontype setenv stdinnull streamlocalbindmask streamlocalbindunlink
  stricthostkeychecking syslogfacility tag tcpkeepalive tunnel tunneldevice updatehostkeys
  usekeychain useprivilegedport user userknownhostsfile useroaming verifyhostkeydns
  versionaddendum visualhostkey warnweakcrypto xauthlocation`.split(/\s+/),
);

/** The keywords that determine the endpoint, the user or the route of a connection. */
export const CONNECTION_KEYWORDS: ReadonlySet<string> = new Set([
  'hostname',
  'port',
  'user',
  'proxyjump',
  'proxycommand',
]);
