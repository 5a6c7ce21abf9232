// npm runs this on every install. A phone's build on EAS needs neither the server nor the web app.
if (!process.env.EAS_BUILD) await import('./build.mjs')
