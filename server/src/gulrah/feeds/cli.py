import typer

app = typer.Typer(help="Import bus feeds.", no_args_is_help=True)
